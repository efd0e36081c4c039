import type { RefObject } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Output> = Omit<TextFieldProps, 'value' | 'ref'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** For moving the focus at once. The form's `setFocus` waits for a timer. */
  inputRef?: RefObject<TextInput | null>;
};

/** A TextField bound to a string value of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  inputRef,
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
          ref={(input) => {
            field.ref(input);
            if (inputRef) inputRef.current = input;
          }}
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
