import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { ProjectTabProps } from '@/app/navigation/routes';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryContent } from '@/components/ui/QueryContent';
import { VariantsCard } from '@/components/variants/VariantsCard';
import { useShowToast } from '@/contexts/ToastContext';
import { useDatabaseMutation } from '@/hooks/database/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useShowSaveError } from '@/hooks/useShowSaveError';
import { getVariantUsage, removeVariant } from '@/services/database/repositories/variants';
import type { Variant } from '@/types/records';

export function VariantsScreen({ route }: ProjectTabProps<'Variants'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const showToast = useShowToast();
  const onError = useShowSaveError();
  const query = useDatabaseQuery(['variantUsage', projectId], (reader) =>
    getVariantUsage(reader, projectId),
  );
  const save = useDatabaseMutation((store, variant: Variant) =>
    store.transaction((tx) => tx.save('variant', variant)),
  );
  const removal = useDatabaseMutation(
    (store, variant: Variant) => store.transaction((tx) => removeVariant(tx, variant)),
    { onError, onSuccess: (_result, variant) => offerUndo(variant) },
  );

  function offerUndo(variant: Variant): void {
    showToast({
      message: t('projects.variant.removed', { name: variant.name }),
      action: { label: t('common.actions.undo'), onPress: () => save.mutate(variant, { onError }) },
    });
  }

  return (
    <QueryContent query={query}>
      {(usage) => (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={layoutStyles.narrowContent}
        >
          <VariantsCard
            projectId={projectId}
            usage={usage}
            onSave={save.mutateAsync}
            onRemove={removal.mutate}
          />
        </ScrollView>
      )}
    </QueryContent>
  );
}
