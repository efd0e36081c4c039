import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Field, type FieldProps, type Option } from './Field';
import { Touchable } from './Touchable';

type Props<Value extends string | number> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
};

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  disabled,
  ...fieldProps
}: Props<Value>) {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.segment, isSelected && styles.selected]}>
                <AppText
                  variant="label"
                  isCentered
                  color={isSelected ? colors.navy : colors.secondaryText}
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.track },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.badge,
  },
  selected: { backgroundColor: colors.card, boxShadow: shadows.card },
});
