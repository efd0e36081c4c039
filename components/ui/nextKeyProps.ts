import type { TextFieldProps } from './TextField';

/** A Next key that keeps the keyboard open. Move the focus in onSubmitEditing. */
export const NEXT_KEY_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies Partial<TextFieldProps>;
