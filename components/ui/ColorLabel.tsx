import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';
import { formatColor } from '@/domain/variant/variantColor';
import type { Variant } from '@/types/records';

import { AppText } from './AppText';
import { ColorSwatch } from './ColorSwatch';
import { layoutStyles } from './layoutStyles';
import { Row } from './Row';

/** A colour and finish with its swatch, for the end of a heading row. */
export function ColorLabel({ variant }: { variant: Pick<Variant, 'color' | 'finish'> }) {
  const { t } = useTranslation();
  return (
    <Row gap={6} style={styles.label}>
      <ColorSwatch color={variant.color} />
      <AppText variant="detail" color={colors.secondaryText} style={layoutStyles.shrink}>
        {formatColor(t, variant)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '45%' },
});
