import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

/** Two profiles that meet in a mitre. The app icons in assets/ have the same geometry. */
export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={colors.navy} />
      <Path d="M25 22H78V42H45Z" fill={colors.orange} />
      <Path d="M22 25L42 45V78H22Z" fill={colors.card} />
    </Svg>
  );
}
