import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/constants/theme';

type Props = { percentage: number; onCancel: () => void };

export function PlanningProgress({ percentage, onCancel }: Props) {
  const { t } = useTranslation();
  const title = t('barPlan.planning.title');
  return (
    <EmptyState icon="reorder-four-outline" title={title}>
      <ProgressBar label={title} value={percentage} total={100} style={styles.progress} />
      <Button variant="outline" label={t('common.actions.cancel')} onPress={onCancel} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { width: 240, marginVertical: spacing.lg },
});
