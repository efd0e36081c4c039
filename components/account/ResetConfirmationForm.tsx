import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { NEXT_KEY_PROPS } from '@/components/ui/nextKeyProps';
import { useAuth } from '@/contexts/AuthContext';
import { buildPasswordResetSchema } from '@/domain/account/accountSchemas';
import { useRequestForm } from '@/hooks/account/useRequestForm';
import { confirmPasswordReset } from '@/services/api/passwordApi';

import { CODE_FIELD_PROPS } from './fieldProps';
import { PasswordField } from './PasswordField';

type Props = { email: string; onRequestAgain: () => void };

/** Sets the new password, and signs in with it. */
export function ResetConfirmationForm({ email, onRequestAgain }: Props) {
  const { t } = useTranslation();
  const { anonymousHttp, signIn } = useAuth();
  const { form, submitForm, isSubmitting, error } = useRequestForm({
    schema: buildPasswordResetSchema(t),
    defaultValues: { code: '', new_password: '' },
    send: async (fields) => signIn(await confirmPasswordReset(anonymousHttp, { ...fields, email })),
  });
  return (
    <>
      <FormTextField
        {...CODE_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="code"
        label={t('account.fields.resetCode')}
        onSubmitEditing={() => form.setFocus('new_password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="new_password"
        label={t('account.fields.newPassword')}
        onSubmitEditing={submitForm}
      />
      {!!error && <Banner tone="error" message={error} />}
      <Button label={t('account.reset.submit')} isLoading={isSubmitting} onPress={submitForm} />
      <Button variant="text" label={t('account.reset.requestAgain')} onPress={onRequestAgain} />
    </>
  );
}
