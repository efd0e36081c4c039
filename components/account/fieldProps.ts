import type { TextFieldProps } from '@/components/ui/TextField';

export const EMAIL_FIELD_PROPS = {
  icon: 'mail-outline',
  keyboardType: 'email-address',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export const CODE_FIELD_PROPS = {
  icon: 'key-outline',
  autoComplete: 'one-time-code',
  autoCapitalize: 'characters',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;
