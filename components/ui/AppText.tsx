import { Text, type TextProps } from 'react-native';

import { colors, typography } from '@/constants/theme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
};

/** Beyond this scale a row of buttons or table cells no longer fits a small phone. */
export const MAX_FONT_SCALE = 1.6;

export function AppText({
  variant = 'body',
  color = colors.navy,
  isCentered,
  style,
  ...textProps
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[typography[variant], { color }, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
