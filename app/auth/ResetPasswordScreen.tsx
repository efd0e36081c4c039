import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuthScreenProps } from '@/app/navigation/routes';
import { AuthLayout } from '@/components/account/AuthLayout';
import { ResetConfirmationForm } from '@/components/account/ResetConfirmationForm';
import { ResetRequestForm } from '@/components/account/ResetRequestForm';

export function ResetPasswordScreen({ navigation, route }: AuthScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(route.params.email);
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <AuthLayout
      title={t('account.reset.title')}
      message={
        isCodeSent
          ? t('account.reset.confirmMessage', { email })
          : t('account.reset.requestMessage')
      }
      onBack={navigation.goBack}
    >
      {isCodeSent ? (
        <ResetConfirmationForm email={email} onRequestAgain={() => setIsCodeSent(false)} />
      ) : (
        <ResetRequestForm initialEmail={email} onContinue={showCodeForm} />
      )}
    </AuthLayout>
  );
}
