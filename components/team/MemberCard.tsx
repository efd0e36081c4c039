import { useTranslation } from 'react-i18next';

import type { Member } from '@/types/records';

import { Avatar } from './Avatar';
import { TeamCard } from './TeamCard';

type Props = { member: Member; isCurrentUser: boolean; onPress?: () => void };

export function MemberCard({ member, isCurrentUser, onPress }: Props) {
  const { t } = useTranslation();
  const name = member.display_name;
  return (
    <TeamCard
      leading={<Avatar member={member} />}
      title={isCurrentUser ? t('team.you', { name }) : name}
      role={member.role}
      details={[member.email]}
      onPress={onPress}
    />
  );
}
