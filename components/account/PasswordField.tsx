import { useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import type { TextFieldProps } from '@/components/ui/TextField';
import { colors } from '@/constants/theme';
import { MIN_PASSWORD_LENGTH } from '@/domain/account/accountSchemas';

type Props<Values extends FieldValues, Output> = Omit<TextFieldProps, 'value' | 'ref'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** States the minimum length, and lets the password manager propose a password. */
  isNew?: boolean;
};

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...fieldProps
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      icon="lock-closed-outline"
      hint={isNew ? t('account.fields.passwordHint', { minimum: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color={colors.secondaryText}
          label={t(isRevealed ? 'common.actions.hidePassword' : 'common.actions.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
