import type { ComponentProps } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { layoutStyles } from './layoutStyles';

/** The room kept between the keyboard and the focused field: a Footer and an error line. */
const KEYBOARD_CLEARANCE = 124;

/** A form's scrolling body. It scrolls the focused field clear of the keyboard and the Footer. */
export function FormScrollView({
  contentContainerStyle,
  ...scrollProps
}: ComponentProps<typeof KeyboardAwareScrollView>) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={layoutStyles.fill}
      {...scrollProps}
      contentContainerStyle={[layoutStyles.narrowContent, contentContainerStyle]}
    />
  );
}
