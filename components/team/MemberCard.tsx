import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors, spacing } from '@/constants/theme';
import type { Member } from '@/types/records';

import { Avatar } from './Avatar';
import { RoleBadge } from './RoleBadge';

type Props = { member: Member; isCurrentUser: boolean; onPress?: () => void };

export function MemberCard({ member, isCurrentUser, onPress }: Props) {
  const { t } = useTranslation();
  const name = isCurrentUser ? t('team.you', { name: member.display_name }) : member.display_name;
  return (
    <Card
      accessibilityLabel={`${name}, ${t(`common.role.${member.role}`)}, ${member.email}`}
      onPress={onPress}
    >
      <Row gap={spacing.md}>
        <Avatar member={member} />
        <View style={layoutStyles.fill}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
            {member.email}
          </AppText>
        </View>
        <Row gap={spacing.xs}>
          <RoleBadge role={member.role} />
          {onPress && <Icon name="chevron-forward" size={18} color={colors.secondaryText} />}
        </Row>
      </Row>
    </Card>
  );
}
