import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, sizes, spacing, typography } from '@/constants/theme';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { controlStyles, Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    ref?: Ref<TextInput>;
    icon?: IconName;
    unit?: string;
    /** A control inside the box, after the text. */
    trailing?: ReactNode;
    /** Large figures, a numeric keypad with a Next key, and select-all on focus. */
    isMeasurement?: boolean;
  };

const MEASUREMENT_PROPS = {
  keyboardType: 'number-pad',
  returnKeyType: 'next',
  selectTextOnFocus: true,
  // The figures are large already, and beyond this scale four digits overflow the narrowest field.
  maxFontSizeMultiplier: 1.3,
} as const;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  icon,
  unit,
  trailing,
  isMeasurement,
  onFocus,
  onBlur,
  ...otherProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const inputProps = { ...(isMeasurement && MEASUREMENT_PROPS), ...otherProps };
  const { readOnly, multiline, returnKeyType, selectTextOnFocus, value } = inputProps;
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View
        // Android selects all text the first time that a focused selectTextOnFocus input moves within
        // its native parent, and the next digit replaces it. Inside a real parent it never moves.
        collapsable={false}
        style={[
          controlStyles.box,
          !!trailing && styles.boxWithTrailing,
          isFocused && !readOnly && controlStyles.focused,
          !!error && controlStyles.invalid,
          readOnly && controlStyles.readOnly,
        ]}
      >
        {icon && <Icon name={icon} color={isFocused ? colors.orangeText : colors.secondaryText} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          // An iOS number pad has no return key. Without this label its substitute is in English.
          inputAccessoryViewButtonLabel={t(
            returnKeyType === 'next' ? 'common.actions.next' : 'common.actions.done',
          )}
          {...inputProps}
          // The selection can be applied after the first digits, and the next digit replaces them.
          // So it is requested only for text that exists before the focus.
          selectTextOnFocus={selectTextOnFocus && !isFocused && !!value}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isMeasurement ? typography.measurement : typography.body,
            multiline && styles.multiline,
          ]}
        />
        {!!unit && (
          <AppText
            variant="caption"
            color={colors.secondaryText}
            allowFontScaling={false}
            aria-hidden
          >
            {unit}
          </AppText>
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxWithTrailing: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.navy,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
