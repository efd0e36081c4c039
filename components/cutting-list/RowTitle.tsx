import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { colors, spacing } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';

import { ColumnHeading } from './ColumnHeading';

type Props = { title: string; openingTitle: string };

/** A row's name and opening: stacked on a phone, and two columns on a tablet. */
export function RowTitle({ title, openingTitle }: Props) {
  const isTablet = useIsTablet();
  return (
    <View style={[layoutStyles.fill, isTablet && styles.columns]}>
      <AppText variant="label" numberOfLines={2} style={isTablet && styles.titleColumn}>
        {title}
      </AppText>
      <AppText
        variant="caption"
        color={colors.secondaryText}
        numberOfLines={1}
        style={layoutStyles.shrink}
      >
        {openingTitle}
      </AppText>
    </View>
  );
}

export function RowTitleHeading({ label }: { label: string }) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const openingLabel = t('documents.columns.opening');
  if (!isTablet) {
    return (
      <ColumnHeading label={`${label} · ${openingLabel.toLowerCase()}`} style={layoutStyles.fill} />
    );
  }
  return (
    <View style={[layoutStyles.fill, styles.columns]}>
      <ColumnHeading label={label} style={styles.titleColumn} />
      <ColumnHeading label={openingLabel} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleColumn: { width: 240 },
});
