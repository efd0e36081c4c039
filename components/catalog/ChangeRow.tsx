import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors, spacing } from '@/constants/theme';

/** An empty `before` or `after` stands for an added or removed item. */
type Props = { title: string; before: string; after: string };

export function ChangeRow({ title, ...values }: Props) {
  const { t } = useTranslation();
  const before = values.before || t('catalog.recalculate.none');
  const after = values.after || t('catalog.recalculate.none');
  return (
    <Row
      isWrapping
      gap={spacing.xs}
      accessible
      aria-label={t('catalog.recalculate.change', { title, before, after })}
    >
      <AppText variant="detail" style={styles.title}>
        {title}
      </AppText>
      <Row gap={spacing.xs} style={layoutStyles.shrink}>
        <AppText variant="detail" color={colors.secondaryText} style={layoutStyles.shrink}>
          {before}
        </AppText>
        <Icon name="arrow-forward" size={14} color={colors.secondaryText} />
        <AppText variant="subheading" style={layoutStyles.shrink}>
          {after}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexBasis: 100 },
});
