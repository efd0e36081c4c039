import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { controlStyles, Field, type FieldProps, type Option } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

type Props<Value extends string | number> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Shown while `value` matches no option. */
  placeholder?: string;
  /** Drawn before the selected label, such as a colour swatch. */
  leading?: ReactNode;
  disabled?: boolean;
};

const NO_SELECTION = -1;

/** The platform's picker: a wheel in a sheet on iOS, and a dialog on Android. */
export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder = '',
  leading,
  disabled,
  ...fieldProps
}: Props<Value>) {
  const { t } = useTranslation();
  // The option that the iOS wheel rests on, or null while the wheel is closed.
  const [wheelIndex, setWheelIndex] = useState<number | null>(null);
  const { label, error } = fieldProps;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const selectedLabel = options[selectedIndex]?.label;
  const isIos = Platform.OS === 'ios';

  function selectOption(index: number): void {
    const option = options[index];
    if (option && index !== selectedIndex) onChange(option.value);
  }

  /** A wheel that is closed while it spins reports its position afterwards. */
  function moveToOption(index: number): void {
    if (wheelIndex === null) selectOption(index);
    else setWheelIndex(index);
  }

  function openWheel(): void {
    Keyboard.dismiss();
    setWheelIndex(selectedIndex);
  }

  /** Only the last position counts, since a change of type or series resets other fields. */
  function closeWheel(): void {
    setWheelIndex(null);
    selectOption(wheelIndex ?? selectedIndex);
  }

  const box = (
    <View
      aria-hidden
      style={[
        controlStyles.box,
        !!error && controlStyles.invalid,
        disabled && controlStyles.readOnly,
      ]}
    >
      {leading}
      <AppText
        numberOfLines={1}
        color={selectedLabel ? colors.navy : colors.secondaryText}
        style={styles.value}
      >
        {selectedLabel ?? placeholder}
      </AppText>
      {!disabled && <Icon name="chevron-down" size={18} color={colors.secondaryText} />}
    </View>
  );

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={String(wheelIndex ?? selectedIndex)}
      onValueChange={(index) => moveToOption(Number(index))}
      itemStyle={styles.wheelItem}
      style={!isIos && styles.invisiblePicker}
    >
      {selectedIndex === NO_SELECTION && (
        <Picker.Item label={placeholder} value={String(NO_SELECTION)} />
      )}
      {options.map((option, index) => (
        <Picker.Item key={option.value} label={option.label} value={String(index)} />
      ))}
    </Picker>
  );

  if (!isIos) {
    return (
      <Field {...fieldProps}>
        <View>
          {box}
          {picker}
        </View>
      </Field>
    );
  }
  return (
    <Field {...fieldProps}>
      <Touchable
        role="combobox"
        aria-label={label}
        aria-valuetext={selectedLabel}
        disabled={disabled}
        onPress={openWheel}
      >
        {box}
      </Touchable>
      <Sheet
        visible={wheelIndex !== null}
        title={label}
        onClose={closeWheel}
        isScrollable={false}
        footer={<Button label={t('common.actions.done')} onPress={closeWheel} />}
      >
        {picker}
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  wheelItem: { color: colors.navy, fontSize: 18 },
  // Android's picker cannot be styled, so it lies over the box and only takes the tap.
  // TalkBack skips a view whose opacity is exactly 0.
  invisiblePicker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.002 },
});
