import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { colors } from '@/constants/theme';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import type { VariantUsage } from '@/domain/variant/variantRemoval';
import { useCanWrite } from '@/hooks/useCanWrite';
import type { Variant } from '@/types/records';

import { VariantRow } from './VariantRow';
import { type VariantActions, VariantSheet } from './VariantSheet';

type Props = VariantActions & { projectId: string; usage: VariantUsage };

/** Lists a project's variants, and edits one in a sheet. */
export function VariantsCard({ projectId, usage, ...actions }: Props) {
  const { t } = useTranslation();
  const { createId } = useDeviceServices();
  const canEdit = useCanWrite('variant');
  const [editedVariant, setEditedVariant] = useState<Variant | null>(null);

  function addVariant(): void {
    setEditedVariant({ id: createId(), project_id: projectId, name: '', color: '', finish: '' });
  }

  return (
    <Card>
      <SectionHeading title={t('common.tabs.variants')} />
      <AppText variant="caption" color={colors.secondaryText}>
        {t('projects.variant.explanation')}
      </AppText>
      <View>
        {usage.variants.map((variant) => (
          <View key={variant.id}>
            <Divider />
            <VariantRow
              variant={variant}
              openingCount={usage.openingCounts[variant.id] ?? 0}
              onPress={canEdit ? () => setEditedVariant(variant) : undefined}
            />
          </View>
        ))}
      </View>
      {canEdit && (
        <Button
          variant="pill"
          icon="add-circle"
          label={t('projects.variant.add')}
          onPress={addVariant}
        />
      )}
      {editedVariant && (
        <VariantSheet
          {...actions}
          variant={editedVariant}
          usage={usage}
          onClose={() => setEditedVariant(null)}
        />
      )}
    </Card>
  );
}
