import { useRef, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { colors, spacing } from '@/constants/theme';
import type { ScopedRule } from '@/domain/cut-list/scopes';
import { insertToken, type Selection } from '@/domain/formula/insertToken';
import { type ConstantRow, listConstantNames } from '@/domain/series/constantRows';
import { formatLengthExample } from '@/domain/series/formatLengthExample';
import {
  findUndefinedConstant,
  validateLength,
  validateQuantity,
} from '@/domain/series/validateFormula';

import { FormulaKeypad } from './FormulaKeypad';

/** What every formula field of one profile or pane rule shares. */
export type FormulaEnvironment = {
  rule: ScopedRule;
  constants: readonly ConstantRow[];
  /** Absent once the series has as many constants as it can hold. */
  onAddConstant?: (name: string) => void;
};

type Props<Values extends FieldValues, Output> = FormulaEnvironment & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  placeholder?: string;
  hint?: string;
  /** A quantity is usually a plain number, so its keypad starts hidden. */
  isQuantity?: boolean;
};

export function FormulaField<Values extends FieldValues, Output>({
  control,
  name,
  rule,
  constants,
  onAddConstant,
  isQuantity = false,
  hint,
  ...textProps
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isKeypadVisible, setIsKeypadVisible] = useState(!isQuantity);
  // Set only from an insertion until the input reports its own selection again.
  const [forcedSelection, setForcedSelection] = useState<Selection>();
  const selectionRef = useRef<Selection | null>(null);
  const inputRef = useRef<TextInput | null>(null);

  const formula: string = field.value;
  const context = { scope: rule.scope, constantNames: listConstantNames(constants) };
  const validate = isQuantity ? validateQuantity : validateLength;
  const error = formula.trim() || fieldState.invalid ? validate(t, formula, context) : undefined;
  const undefinedConstant = findUndefinedConstant(formula, context);

  function insertAtCursor(token: string): void {
    const selection = selectionRef.current ?? { start: formula.length, end: formula.length };
    const result = insertToken(formula, selection, token);
    selectionRef.current = { start: result.cursorIndex, end: result.cursorIndex };
    setForcedSelection(selectionRef.current);
    field.onChange(result.formula);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      <TextField
        {...textProps}
        ref={(input) => {
          inputRef.current = input;
          field.ref(input);
        }}
        value={formula}
        error={error}
        hint={isQuantity ? hint : formatLengthExample(t, formula, rule, constants)}
        selection={forcedSelection}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        onChangeText={(text) => {
          setForcedSelection(undefined);
          field.onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        trailing={
          !isKeypadVisible && (
            <IconButton
              icon="calculator-outline"
              color={colors.orangeText}
              label={t('catalog.formula.showKeys')}
              onPress={() => setIsKeypadVisible(true)}
            />
          )
        }
      />
      {isKeypadVisible && (
        <FormulaKeypad fieldLabel={textProps.label} context={context} onInsert={insertAtCursor} />
      )}
      {undefinedConstant !== null && onAddConstant && (
        <Button
          variant="text"
          icon="add"
          label={t('catalog.formula.addConstant', { name: undefinedConstant })}
          onPress={() => onAddConstant(undefinedConstant)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
