import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors, radii, spacing } from '@/constants/theme';
import type { ChangedFields } from '@/domain/sync/listChangedFields';
import { formatColorName } from '@/domain/variant/variantColor';

const EMPTY_VALUE = '–';

type Props = { changes: ChangedFields; beforeHeading: string };

export function ChangedFieldsTable({ changes: { values, names }, beforeHeading }: Props) {
  const { t } = useTranslation();
  if (values.length === 0 && names.length === 0) return null;
  const afterHeading = t('sync.notice.now');
  const fields = names.map((name) => t(`sync.field.${name}`)).join(', ');

  return (
    <View style={styles.table}>
      {values.length > 0 && (
        <Row aria-hidden>
          <Caption text="" />
          <Caption text={beforeHeading} />
          <Caption text={afterHeading} />
        </Row>
      )}
      {values.map(({ field, ...change }) => {
        const formatValue = (value: string) =>
          field === 'color' ? formatColorName(t, value) : value;
        const [before, after] = [formatValue(change.before), formatValue(change.after)];
        const label = t(`sync.field.${field}`);
        const spokenLabel = `${label}. ${beforeHeading}: ${before}. ${afterHeading}: ${after}`;
        return (
          <Row key={field} isTopAligned accessible aria-label={spokenLabel}>
            <Caption text={label} />
            <Value text={before} />
            <Value text={after} />
          </Row>
        );
      })}
      {names.length > 0 && (
        <AppText variant="detail">{t('sync.notice.otherFields', { fields })}</AppText>
      )}
    </View>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <AppText variant="detail" color={colors.secondaryText} style={layoutStyles.fill}>
      {text}
    </AppText>
  );
}

function Value({ text }: { text: string }) {
  return (
    <AppText variant="label" numberOfLines={6} style={layoutStyles.fill}>
      {text || EMPTY_VALUE}
    </AppText>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
});
