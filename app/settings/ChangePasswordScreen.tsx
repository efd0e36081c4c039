import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '@/app/navigation/routes';
import { PasswordField } from '@/components/account/PasswordField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { NEXT_KEY_PROPS } from '@/components/ui/nextKeyProps';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSession } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import { buildPasswordChangeSchema } from '@/domain/account/accountSchemas';
import { useRequestForm } from '@/hooks/account/useRequestForm';
import { changePassword } from '@/services/api/passwordApi';

export function ChangePasswordScreen({ navigation }: MainScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { api } = useSession();
  const showToast = useShowToast();
  const { form, submitForm, isSubmitting, error } = useRequestForm({
    schema: buildPasswordChangeSchema(t),
    defaultValues: { current_password: '', new_password: '' },
    async send(request) {
      await changePassword(api.http, request);
      showToast({ message: t('settings.password.changed') });
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const title = t('settings.password.title');

  return (
    <Screen hasFooter header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <FormScrollView>
        <Card>
          <PasswordField
            {...NEXT_KEY_PROPS}
            control={form.control}
            name="current_password"
            label={t('account.fields.currentPassword')}
            onSubmitEditing={() => form.setFocus('new_password')}
          />
          <PasswordField
            isNew
            control={form.control}
            name="new_password"
            label={t('account.fields.newPassword')}
            onSubmitEditing={submitForm}
          />
        </Card>
        <Banner tone="neutral" message={t('settings.password.explanation')} />
      </FormScrollView>
      <Footer>
        {!!error && <Banner tone="error" message={error} />}
        <Button label={t('account.reset.submit')} isLoading={isSubmitting} onPress={submitForm} />
      </Footer>
    </Screen>
  );
}
