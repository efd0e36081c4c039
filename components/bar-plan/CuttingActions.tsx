import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors, sizes, spacing } from '@/constants/theme';
import { buildLabelsPdf } from '@/documents/labelsDocument';
import { isBarStarted } from '@/domain/bar-plan/cutProgress';
import { listSawSteps } from '@/domain/bar-plan/sawSequence';
import type { BarPlanState } from '@/hooks/bar-plan/useBarPlanState';
import { type BuildPdf, useDocumentActions } from '@/hooks/documents/useDocumentActions';

type Props = { state: BarPlanState; onStartCutting: () => void };

/** Pinned above the tab bar, while there is a bar that may be cut. */
export function CuttingActions({
  state: { projectId, projectPlans, checkedKeys },
  onStartCutting,
}: Props) {
  const { t } = useTranslation();
  const { outputDocument, pendingAction } = useDocumentActions(projectId);
  const [isLabelSheetVisible, setIsLabelSheetVisible] = useState(false);
  const steps = listSawSteps(projectPlans.views);
  if (steps.length === 0) return null;

  const isStarted = steps.some(({ bar }) => isBarStarted(bar, checkedKeys));
  const build: BuildPdf = (context) => buildLabelsPdf(context, { projectPlans, checkedKeys });
  return (
    <View style={styles.bar}>
      <Row style={styles.buttons}>
        <Button
          variant="outline"
          label={t('barPlan.labels.button')}
          isLoading={pendingAction !== null}
          onPress={() => setIsLabelSheetVisible(true)}
        />
        <Button
          icon="play"
          label={t(isStarted ? 'barPlan.continueCutting' : 'barPlan.startCutting')}
          onPress={onStartCutting}
          style={layoutStyles.fill}
        />
      </Row>
      <ActionSheet
        visible={isLabelSheetVisible}
        title={t('barPlan.labels.title')}
        onClose={() => setIsLabelSheetVisible(false)}
        actions={[
          {
            icon: 'print-outline',
            label: t('barPlan.labels.print'),
            detail: t('barPlan.labels.sheet'),
            onPress: () => outputDocument({ action: 'print', build }),
          },
          {
            icon: 'share-outline',
            label: t('barPlan.labels.share'),
            onPress: () => outputDocument({ action: 'sharePdf', build }),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border },
  buttons: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
