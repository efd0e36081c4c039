import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import { formatMeasuredSize, formatSize } from '@/domain/opening/formatOpening';
import { getFrameSize } from '@/domain/opening/getFrameSize';
import type { FrameMeasurements } from '@/domain/opening/measurements';
import { describeDeductions } from '@/domain/opening-form/describeDeductions';

/** The size that will be made, the measured size if that differs, and what was deducted. */
export function FrameSummary({ measurements }: { measurements: FrameMeasurements }) {
  const { t } = useTranslation();
  const measuredSize = formatMeasuredSize(t, measurements);
  const deductions = describeDeductions(t, measurements);
  return (
    <View accessible style={styles.summary}>
      <AppText variant="subheading">
        {t('opening.frame.size', { size: formatSize(getFrameSize(measurements)) })}
      </AppText>
      <AppText variant="caption" color={colors.secondaryText}>
        {measuredSize ? `${measuredSize}; ${deductions}` : deductions}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
});
