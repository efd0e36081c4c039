import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { hasCellVariables } from '@/domain/cut-list/scopes';
import { CELL_VARIABLES } from '@/domain/formula/names';
import type { FormulaContext } from '@/domain/series/validateFormula';

type Props = { fieldLabel: string; context: FormulaContext; onInsert: (token: string) => void };

const OPERATORS = ['+', '−', '×', '÷', '(', ')'];
const COMMON_NAME_COUNT = 4;

/** The names that a formula can use in its scope, most common first, and the operators. */
export function FormulaKeypad({ fieldLabel, context, onInsert }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const cellVariables = hasCellVariables(context.scope) ? CELL_VARIABLES : [];
  const names = [...cellVariables, 'W', 'H', 'N', 'S1', 'S2', 'S3', 'floor(', 'ceil('];
  const otherNames = [...names.slice(COMMON_NAME_COUNT), ...context.constantNames];

  function renderKey(token: string, style: StyleProp<ViewStyle>) {
    const isOperator = OPERATORS.includes(token);
    return (
      <Touchable
        key={token}
        aria-label={t('catalog.formula.insert', { token })}
        onPress={() => onInsert(token)}
        style={[styles.key, !isOperator && styles.nameKey, style]}
      >
        <AppText
          variant={isOperator ? 'measurement' : 'subheading'}
          color={isOperator ? colors.navy : colors.orangeText}
        >
          {token}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      role="toolbar"
      aria-label={t('catalog.formula.keys', { label: fieldLabel })}
      style={styles.keypad}
    >
      <Row gap={spacing.xs}>
        {names.slice(0, COMMON_NAME_COUNT).map((token) => renderKey(token, styles.gridKey))}
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.key, styles.moreKey]}
        >
          <AppText variant="label" color={colors.orangeText}>
            {t('catalog.formula.moreKeys')}
          </AppText>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={16}
            color={colors.orangeText}
          />
        </Touchable>
      </Row>
      <Row gap={spacing.xs}>{OPERATORS.map((token) => renderKey(token, styles.gridKey))}</Row>
      {isExpanded && (
        <Row isWrapping gap={spacing.xs}>
          {otherNames.map((token) => renderKey(token, styles.wordKey))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.xs },
  key: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  nameKey: { backgroundColor: colors.orangeTint },
  gridKey: { flex: 1 },
  wordKey: { maxWidth: '100%', paddingHorizontal: spacing.md },
  // Two columns and the gap between them.
  moreKey: { flexGrow: 2, flexBasis: spacing.xs, gap: spacing.xs },
});
