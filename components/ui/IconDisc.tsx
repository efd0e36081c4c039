import { StyleSheet, View } from 'react-native';

import { radii, type Tone, tones } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconDisc({ icon, tone = 'brand', size = 40 }: Props) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
