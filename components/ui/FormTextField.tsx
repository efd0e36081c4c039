import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Output> = Omit<TextFieldProps, 'value' | 'ref'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A TextField bound to a string value of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: Props<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          error={error ?? fieldState.error?.message}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onBlur={(event) => {
            field.onBlur();
            onBlur?.(event);
          }}
        />
      )}
    />
  );
}
