import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field, type FieldProps, type Option } from '@/components/ui/Field';

type Props<Value extends string> = FieldProps & {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
};

/** A choice of several options. `onChange` receives them in the order of `options`. */
export function ChoiceChips<Value extends string>({
  options,
  values,
  onChange,
  ...fieldProps
}: Props<Value>) {
  function toggleValue(toggled: Value): void {
    const allValues = options.map((option) => option.value);
    onChange(allValues.filter((value) => values.includes(value) !== (value === toggled)));
  }

  return (
    <Field {...fieldProps}>
      <ChipRow>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            icon={values.includes(value) ? 'checkmark' : undefined}
            isSelected={values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
