import { useTranslation } from 'react-i18next';

import type { AuthScreenProps } from '@/app/navigation/routes';
import { AuthLayout } from '@/components/account/AuthLayout';
import { CODE_FIELD_PROPS, EMAIL_FIELD_PROPS } from '@/components/account/fieldProps';
import { PasswordField } from '@/components/account/PasswordField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { NEXT_KEY_PROPS } from '@/components/ui/nextKeyProps';
import { useAuth } from '@/contexts/AuthContext';
import { buildSignUpSchema } from '@/domain/account/accountSchemas';
import { useRequestForm } from '@/hooks/account/useRequestForm';
import { signUp } from '@/services/api/authApi';

export function SignUpScreen({ navigation, route }: AuthScreenProps<'SignUp'>) {
  const { mode } = route.params;
  const { t } = useTranslation();
  const { anonymousHttp, signIn } = useAuth();
  const { form, submitForm, isSubmitting, error } = useRequestForm({
    schema: buildSignUpSchema(t, mode),
    defaultValues: { company_name: '', invite_code: '', display_name: '', email: '', password: '' },
    send: async (request) => signIn(await signUp(anonymousHttp, request)),
  });
  const { control, setFocus } = form;

  return (
    <AuthLayout
      title={t(`account.signUp.${mode}.title`)}
      message={t(`account.signUp.${mode}.message`)}
      onBack={navigation.goBack}
      footer={
        <Button
          variant="text"
          label={t(`account.signUp.${mode}.switch`)}
          onPress={() => navigation.setParams({ mode: mode === 'company' ? 'invite' : 'company' })}
        />
      }
    >
      {mode === 'company' && (
        <FormTextField
          {...NEXT_KEY_PROPS}
          control={control}
          name="company_name"
          label={t('account.fields.companyName')}
          icon="business-outline"
          autoComplete="organization"
          autoCapitalize="words"
          onSubmitEditing={() => setFocus('display_name')}
        />
      )}
      {mode === 'invite' && (
        <FormTextField
          {...CODE_FIELD_PROPS}
          {...NEXT_KEY_PROPS}
          control={control}
          name="invite_code"
          label={t('account.fields.inviteCode')}
          hint={t('account.fields.inviteCodeHint')}
          onSubmitEditing={() => setFocus('display_name')}
        />
      )}
      <FormTextField
        {...NEXT_KEY_PROPS}
        control={control}
        name="display_name"
        label={t('account.fields.displayName')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        control={control}
        name="email"
        label={t('account.fields.email')}
        textContentType="username"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('account.fields.password')}
        onSubmitEditing={submitForm}
      />
      {!!error && <Banner tone="error" message={error} />}
      <Button
        label={t(`account.signUp.${mode}.submit`)}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
