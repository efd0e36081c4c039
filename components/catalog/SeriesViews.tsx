import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { colors, spacing } from '@/constants/theme';
import { useTestForm } from '@/hooks/catalog/useTestForm';
import { useIsTablet } from '@/hooks/useIsTablet';

import { TestCalculator, type TestedSeries } from './TestCalculator';

export type SeriesView = (typeof VIEWS)[number];

type Props = {
  series: TestedSeries;
  view: SeriesView;
  onViewChange: (view: SeriesView) => void;
  /** The cutting table. */
  children: ReactNode;
};

const VIEWS = ['table', 'calculator'] as const;

/** The cutting table and the test calculator: side by side on a tablet, one at a time on a phone. */
export function SeriesViews({ series, view, onViewChange, children }: Props) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const testForm = useTestForm(series);
  return (
    <>
      {!isTablet && (
        <SegmentedControl
          label={t('catalog.views.label')}
          isLabelHidden
          options={VIEWS.map((value) => ({ value, label: t(`catalog.views.${value}`) }))}
          value={view}
          onChange={onViewChange}
          style={styles.switcher}
        />
      )}
      <View style={styles.columns}>
        {/* Hidden and not unmounted, so that it keeps its scroll position. */}
        <View style={[layoutStyles.fill, !isTablet && view !== 'table' && styles.hidden]}>
          {children}
        </View>
        {(isTablet || view === 'calculator') && (
          <View style={[layoutStyles.fill, isTablet && styles.secondColumn]}>
            <TestCalculator form={testForm} series={series} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  columns: { flex: 1, flexDirection: 'row' },
  hidden: { display: 'none' },
  secondColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
