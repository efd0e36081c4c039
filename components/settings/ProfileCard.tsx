import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/team/Avatar';
import { RoleBadge } from '@/components/team/RoleBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors, spacing } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';

export function ProfileCard() {
  const { member } = useSession();
  return (
    <Card isOutlined style={styles.card}>
      <Avatar member={member} size={68} />
      <View style={styles.texts}>
        <AppText variant="heading">{member.display_name}</AppText>
        <AppText
          variant="detail"
          color={colors.secondaryText}
          numberOfLines={1}
          style={styles.email}
        >
          {member.email}
        </AppText>
        <RoleBadge role={member.role} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  email: { alignSelf: 'stretch' },
});
