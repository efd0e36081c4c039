import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';

type Props = { label: string; style?: StyleProp<TextStyle> };

/** Hidden from screen readers, since each row's label names its values. */
export function ColumnHeading({ label, style }: Props) {
  return (
    <AppText variant="caption" color={colors.secondaryText} aria-hidden style={style}>
      {label}
    </AppText>
  );
}
