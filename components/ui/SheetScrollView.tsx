import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

/** Room above the input for its label, and below it for its error and a formula's keys. */
const CLEARANCE = { top: 32, bottom: 140 };

/**
 * Scrolls the focused input back into view once the keyboard has shrunk the sheet. iOS does so only
 * at the moment of focus, which is before the keyboard appears.
 */
export function SheetScrollView(props: ScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function revealFocusedInput(): void {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !contentRef.current) return;
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = Math.min(
          top - CLEARANCE.top,
          top + height + CLEARANCE.bottom - viewport.current.height,
        );
        if (y > viewport.current.offset) scrollRef.current?.scrollTo({ y });
      });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
    />
  );
}
