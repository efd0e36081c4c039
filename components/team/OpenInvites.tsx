import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { IconDisc } from '@/components/ui/IconDisc';
import { LoadingState } from '@/components/ui/LoadingState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { colors, spacing } from '@/constants/theme';
import { useInvites } from '@/hooks/team/useInvites';
import { formatApiError } from '@/services/api/formatApiError';
import type { Invite } from '@/services/api/teamApi';

import { TeamCard } from './TeamCard';

export function OpenInvites({ onOpen }: { onOpen: (invite: Invite) => void }) {
  const { t } = useTranslation();
  const { data: invites, error, isPending, refetch } = useInvites();
  return (
    <View style={styles.section}>
      <SectionHeading title={t('team.invite.heading')} />
      {isPending && <LoadingState />}
      {error && (
        <Banner
          tone="warning"
          message={formatApiError(t, error)}
          action={{ label: t('common.actions.retry'), onPress: refetch }}
        />
      )}
      {!error && invites?.length === 0 && (
        <AppText variant="detail" color={colors.secondaryText}>
          {t('team.invite.none')}
        </AppText>
      )}
      {invites?.map((invite) => {
        const terms = t('team.invite.terms', { date: new Date(invite.expires_at) });
        return (
          <TeamCard
            key={invite.code}
            leading={
              <IconDisc
                icon={invite.email ? 'mail-outline' : 'key-outline'}
                tone="neutral"
                size={44}
              />
            }
            title={invite.code}
            role={invite.role}
            details={invite.email ? [invite.email, terms] : [terms]}
            onPress={() => onOpen(invite)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
});
