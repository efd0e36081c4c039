import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useAuth } from '@/contexts/AuthContext';
import { buildEmailSchema } from '@/domain/account/accountSchemas';
import { useRequestForm } from '@/hooks/account/useRequestForm';
import { useLanguage } from '@/hooks/useLanguage';
import { requestPasswordReset } from '@/services/api/passwordApi';

import { EMAIL_FIELD_PROPS } from './fieldProps';

type Props = { initialEmail: string; onContinue: (email: string) => void };

export function ResetRequestForm({ initialEmail, onContinue }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { anonymousHttp } = useAuth();
  const { form, submitForm, isSubmitting, error } = useRequestForm({
    schema: z.object({ email: buildEmailSchema(t) }),
    defaultValues: { email: initialEmail },
    async send({ email }) {
      await requestPasswordReset(anonymousHttp, { email, language });
      onContinue(email);
    },
  });
  return (
    <>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        label={t('account.fields.email')}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      {!!error && <Banner tone="error" message={error} />}
      <Button label={t('account.reset.sendCode')} isLoading={isSubmitting} onPress={submitForm} />
      {/* The system may close the app while the user reads the mail. */}
      <Button
        variant="text"
        label={t('account.reset.haveCode')}
        onPress={form.handleSubmit(({ email }) => onContinue(email))}
      />
    </>
  );
}
