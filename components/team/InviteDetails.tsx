import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { colors, radii, spacing } from '@/constants/theme';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useRefreshInvites } from '@/hooks/team/useInvites';
import { formatApiError } from '@/services/api/formatApiError';
import { type Invite, revokeInvite } from '@/services/api/teamApi';

import { InviteMailForm } from './InviteMailForm';
import { RoleBadge } from './RoleBadge';

type Props = { invite: Invite; onRevoked: () => void };

export function InviteDetails({ invite, onRevoked }: Props) {
  const { t } = useTranslation();
  const { api } = useSession();
  const { documentOutput } = useDeviceServices();
  const showToast = useShowToast();
  const refreshInvites = useRefreshInvites();
  const { code } = invite;
  const date = new Date(invite.expires_at);
  const sharing = useMutation({
    mutationFn: () => documentOutput.shareText(t('team.invite.shareText', { code, date })),
  });
  const revocation = useMutation({
    mutationFn: () => revokeInvite(api.http, code),
    onSettled: refreshInvites,
    onSuccess() {
      onRevoked();
      showToast({ message: t('team.invite.revoked') });
    },
  });
  const error = revocation.error ?? sharing.error;

  return (
    <>
      <View style={styles.panel}>
        <RoleBadge role={invite.role} />
        <AppText variant="display" selectable aria-label={[...code].join(' ')} style={styles.code}>
          {code}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {t('team.invite.terms', { date })}
        </AppText>
      </View>
      <Button icon="share-outline" label={t('team.invite.share')} onPress={sharing.mutate} />
      <InviteMailForm invite={invite} />
      {error && <Banner tone="error" message={formatApiError(t, error)} />}
      <Button
        variant="dangerText"
        icon="close-circle-outline"
        label={t('team.invite.revoke')}
        isLoading={revocation.isPending}
        onPress={revocation.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.orange,
  },
  code: { letterSpacing: 4 },
});
