import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DocumentButtons } from '@/components/documents/DocumentButtons';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import { buildBarPlanPdf } from '@/documents/barPlanDocument';
import { sortNewestFirst } from '@/domain/bar-plan/planViews';
import { formatDay } from '@/domain/projects/formatDay';
import type { BarPlanState } from '@/hooks/bar-plan/useBarPlanState';

export function PlanDocumentsRow({ state }: { state: BarPlanState }) {
  const { t } = useTranslation();
  const [newestPlan] = sortNewestFirst(state.projectPlans.views.map(({ plan }) => plan));
  if (!newestPlan) return null;

  const { created_at } = newestPlan;
  return (
    <Row isWrapping>
      <AppText variant="caption" color={colors.secondaryText} style={styles.savedTime}>
        {t('barPlan.saved', { dayText: formatDay(t, created_at), date: new Date(created_at) })}
      </AppText>
      <DocumentButtons
        projectId={state.projectId}
        buildPdf={(context) => buildBarPlanPdf(context, state)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  savedTime: { flexGrow: 1, flexBasis: 80 },
});
