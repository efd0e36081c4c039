import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AuthScreenProps } from '@/app/navigation/routes';
import { AuthLayout } from '@/components/account/AuthLayout';
import { EMAIL_FIELD_PROPS } from '@/components/account/fieldProps';
import { PasswordField } from '@/components/account/PasswordField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { NEXT_KEY_PROPS } from '@/components/ui/nextKeyProps';
import { spacing } from '@/constants/theme';
import { useAuth } from '@/contexts/AuthContext';
import { buildSignInSchema } from '@/domain/account/accountSchemas';
import { useRequestForm } from '@/hooks/account/useRequestForm';
import { logIn } from '@/services/api/authApi';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { state, anonymousHttp, signIn } = useAuth();
  const lastSession = state.status === 'signed_out' ? state : null;
  const { form, submitForm, isSubmitting, error } = useRequestForm({
    schema: buildSignInSchema(t),
    defaultValues: { email: lastSession?.email ?? '', password: '' },
    send: async (request) => signIn(await logIn(anonymousHttp, request)),
  });

  const signUpButtons = (
    <ButtonRow>
      <Button
        variant="outline"
        label={t('account.signIn.createCompany')}
        onPress={() => navigation.navigate('SignUp', { mode: 'company' })}
        style={styles.signUpButton}
      />
      <Button
        variant="outline"
        label={t('account.signIn.haveInvite')}
        onPress={() => navigation.navigate('SignUp', { mode: 'invite' })}
        style={styles.signUpButton}
      />
    </ButtonRow>
  );

  return (
    <AuthLayout title={t('common.appName')} message={t('account.tagline')} footer={signUpButtons}>
      {lastSession?.reason && !error && (
        <Banner tone="info" message={t(`account.signIn.ended.${lastSession.reason}`)} />
      )}
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="email"
        label={t('account.fields.email')}
        textContentType="username"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.fields.password')}
        onSubmitEditing={submitForm}
      />
      <Button
        variant="text"
        label={t('account.signIn.forgotPassword')}
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        style={styles.forgotPassword}
      />
      {!!error && <Banner tone="error" message={error} />}
      <Button label={t('account.signIn.submit')} isLoading={isSubmitting} onPress={submitForm} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
  signUpButton: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
