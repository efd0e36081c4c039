import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { HomeTabProps } from '@/app/navigation/routes';
import { FirstSyncProgress } from '@/components/sync/FirstSyncProgress';
import { InviteSheet } from '@/components/team/InviteSheet';
import { MemberCard } from '@/components/team/MemberCard';
import { MemberSheet } from '@/components/team/MemberSheet';
import { OpenInvites } from '@/components/team/OpenInvites';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryContent } from '@/components/ui/QueryContent';
import { TabTitle } from '@/components/ui/TabTitle';
import { useSession } from '@/contexts/SessionContext';
import { isLastAdmin } from '@/domain/team/members';
import { useRefreshInvites } from '@/hooks/team/useInvites';
import { useMembers } from '@/hooks/team/useMembers';
import type { Invite } from '@/services/api/teamApi';
import type { Member } from '@/types/records';

type OpenSheet = { kind: 'member'; member: Member } | { kind: 'invite'; invite?: Invite };

export function TeamScreen({ navigation }: HomeTabProps<'Team'>) {
  const { t } = useTranslation();
  const { user_id, role } = useSession().member;
  const isAdmin = role === 'admin';
  const query = useMembers();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const refreshInvites = useRefreshInvites();

  useEffect(() => navigation.addListener('focus', refreshInvites), [navigation, refreshInvites]);

  const header = (
    <TabTitle title={t('common.tabs.team')}>
      {isAdmin && (
        <Button
          variant="pill"
          icon="person-add"
          label={t('team.invite.add')}
          onPress={() => setSheet({ kind: 'invite' })}
        />
      )}
    </TabTitle>
  );
  const footer = isAdmin ? (
    <OpenInvites onOpen={(invite) => setSheet({ kind: 'invite', invite })} />
  ) : (
    <Banner tone="neutral" icon="lock-closed-outline" message={t('team.adminOnly')} />
  );

  return (
    <QueryContent query={query}>
      {(members) => (
        <>
          <FlatList
            data={members}
            renderItem={({ item: member }) => (
              <MemberCard
                member={member}
                isCurrentUser={member.id === user_id}
                onPress={isAdmin ? () => setSheet({ kind: 'member', member }) : undefined}
              />
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={FirstSyncProgress}
            ListFooterComponent={footer}
            contentContainerStyle={layoutStyles.narrowContent}
          />
          {sheet?.kind === 'member' && (
            <MemberSheet
              member={sheet.member}
              isCurrentUser={sheet.member.id === user_id}
              isLastAdmin={isLastAdmin(members, sheet.member.id)}
              onClose={closeSheet}
            />
          )}
          {sheet?.kind === 'invite' && (
            <InviteSheet initialInvite={sheet.invite} onClose={closeSheet} />
          )}
        </>
      )}
    </QueryContent>
  );
}
