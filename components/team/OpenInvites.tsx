import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { colors, spacing } from '@/constants/theme';
import { useInvites } from '@/hooks/team/useInvites';
import { formatApiError } from '@/services/api/formatApiError';
import type { Invite } from '@/services/api/teamApi';

import { RoleBadge } from './RoleBadge';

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
      {!!invites?.length && (
        <RowGroup>
          {invites.map((invite) => (
            <ListRow
              key={invite.code}
              icon={invite.email ? 'mail-outline' : 'key-outline'}
              title={invite.code}
              detail={invite.email ?? t('team.invite.terms', { date: new Date(invite.expires_at) })}
              trailing={<RoleBadge role={invite.role} />}
              onPress={() => onOpen(invite)}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
});
