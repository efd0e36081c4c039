import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { hasCellVariables } from '@/domain/cut-list/scopes';
import { CELL_VARIABLES } from '@/domain/formula/names';
import type { FormulaContext } from '@/domain/series/validateFormula';

type Props = { fieldLabel: string; context: FormulaContext; onInsert: (token: string) => void };

const OPERATORS = ['+', '−', '×', '÷', '(', ')'];
const RARE_TOKENS = ['N', 'S1', 'S2', 'S3', 'floor(', 'ceil('];

/** The names that a formula can use in its scope, most common first, and the operators. */
export function FormulaKeypad({ fieldLabel, context, onInsert }: Props) {
  const { t } = useTranslation();
  const cellVariables = hasCellVariables(context.scope) ? CELL_VARIABLES : [];
  const names = [...cellVariables, 'W', 'H', ...context.constantNames, ...RARE_TOKENS];
  return (
    <View role="toolbar" aria-label={t('catalog.formula.keys', { label: fieldLabel })}>
      <ChipRow isScrollable>
        {names.map((token) => (
          <Chip
            key={token}
            isSelected
            label={token}
            accessibilityLabel={t('catalog.formula.insert', { token })}
            onPress={() => onInsert(token)}
          />
        ))}
      </ChipRow>
      <Row gap={spacing.xs}>
        {OPERATORS.map((token) => (
          <Touchable
            key={token}
            aria-label={t('catalog.formula.insert', { token })}
            onPress={() => onInsert(token)}
            style={styles.key}
          >
            <AppText variant="measurement">{token}</AppText>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
});
