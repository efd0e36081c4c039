import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, color = colors.navy }: Props) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
