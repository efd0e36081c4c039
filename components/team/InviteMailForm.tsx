import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { EMAIL_FIELD_PROPS } from '@/components/account/fieldProps';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { spacing } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';
import { buildEmailSchema } from '@/domain/account/accountSchemas';
import { useRequestForm } from '@/hooks/account/useRequestForm';
import { useRefreshInvites } from '@/hooks/team/useInvites';
import { useLanguage } from '@/hooks/useLanguage';
import { type Invite, mailInvite } from '@/services/api/teamApi';

export function InviteMailForm({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { api } = useSession();
  const refreshInvites = useRefreshInvites();
  const [recipient, setRecipient] = useState(invite.email);
  const { form, submitForm, isSubmitting, error } = useRequestForm({
    schema: z.object({ email: buildEmailSchema(t) }),
    defaultValues: { email: invite.email ?? '' },
    async send({ email }) {
      setRecipient(null);
      await mailInvite(api.http, invite.code, { email, language });
      setRecipient(email);
      refreshInvites();
    },
  });
  return (
    <>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        label={t('team.invite.emailLabel')}
        error={error}
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={submitForm}
        trailing={
          <Button
            variant="text"
            label={t('team.invite.send')}
            isLoading={isSubmitting}
            onPress={submitForm}
            style={styles.sendButton}
          />
        }
      />
      {!!recipient && (
        <Banner tone="success" message={t('team.invite.sent', { email: recipient })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sendButton: { paddingHorizontal: spacing.md },
});
