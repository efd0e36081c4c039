import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radii, tones } from '@/constants/theme';
import { getInitials } from '@/domain/team/members';
import type { Member } from '@/types/records';

import { ROLE_TONES } from './roleTones';

type Props = { member: Pick<Member, 'display_name' | 'role'>; size?: number };

export function Avatar({ member, size = 44 }: Props) {
  const { foreground, background } = tones[ROLE_TONES[member.role]];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: background }]}
    >
      <AppText
        variant="subheading"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36 }}
      >
        {getInitials(member.display_name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
