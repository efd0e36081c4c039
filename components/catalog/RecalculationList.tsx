import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useConfirmation } from '@/components/ui/useConfirmation';
import { colors } from '@/constants/theme';
import {
  isRecalculationSafe,
  type RecalculationPreview,
} from '@/domain/cut-list/previewRecalculation';
import { sumBy } from '@/utils/sumBy';

import { RecalculationCard } from './RecalculationCard';

type Props = {
  previews: readonly RecalculationPreview[];
  isSaving: boolean;
  onRecalculate: (openingIds: string[]) => void;
};

/** An opening starts selected unless recalculating it would lose its checks or its list. */
export function RecalculationList({ previews, isSaving, onRecalculate }: Props) {
  const { t } = useTranslation();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const [choiceById, setChoiceById] = useState<Record<string, boolean>>({});
  const isSelected = (preview: RecalculationPreview) =>
    choiceById[preview.opening.id] ?? isRecalculationSafe(preview);
  const selected = previews.filter(isSelected);

  async function confirmAndRecalculate(): Promise<void> {
    const count = sumBy(selected, (preview) => preview.resetCheckCount);
    const isConfirmed =
      count === 0 ||
      (await requestConfirmation({
        title: t('catalog.recalculate.confirmTitle'),
        message: t('catalog.recalculate.checked', { count }),
        confirmLabel: t('catalog.recalculate.title'),
        isDestructive: true,
      }));
    if (isConfirmed) onRecalculate(selected.map((preview) => preview.opening.id));
  }

  return (
    <>
      <FlatList
        data={previews}
        keyExtractor={(preview) => preview.opening.id}
        renderItem={({ item }) => (
          <RecalculationCard
            preview={item}
            isSelected={isSelected(item)}
            onToggle={() => setChoiceById({ ...choiceById, [item.opening.id]: !isSelected(item) })}
          />
        )}
        ListHeaderComponent={
          <AppText variant="detail" color={colors.secondaryText}>
            {t('catalog.recalculate.intro')}
          </AppText>
        }
        contentContainerStyle={layoutStyles.narrowContent}
      />
      <Footer>
        <Button
          label={t('catalog.recalculate.submit', { count: selected.length })}
          disabled={selected.length === 0}
          isLoading={isSaving}
          onPress={confirmAndRecalculate}
        />
      </Footer>
      {confirmationDialog}
    </>
  );
}
