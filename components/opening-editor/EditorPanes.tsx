import type { ComponentProps, ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  type KeyboardAwareScrollViewRef,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { ScrollViewContainer } from 'react-native-reorderable-list';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { colors, spacing } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';

type Props = {
  scrollRef: Ref<KeyboardAwareScrollViewRef>;
  renderDrawing: (height: number) => ReactNode;
  children: ReactNode;
};

/** The drawing's share of the window height. */
const DRAWING_HEIGHT_RATIOS = { phone: 0.2, tablet: 0.55 };

/** Lets a dragged section scroll the form. The two libraries name the same ref type differently. */
const ReorderableScrollView = ScrollViewContainer as ComponentProps<
  typeof FormScrollView
>['ScrollViewComponent'];

/**
 * Puts the drawing beside the form on a tablet. On a phone it is pinned above the form, and
 * scrolls away with it while the keyboard is open.
 */
export function EditorPanes({ scrollRef, renderDrawing, children }: Props) {
  const isTablet = useIsTablet();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { height } = useWindowDimensions();
  const drawing = renderDrawing(
    Math.round(height * DRAWING_HEIGHT_RATIOS[isTablet ? 'tablet' : 'phone']),
  );

  return (
    <View style={styles.panes}>
      {isTablet && <View style={styles.sidePane}>{drawing}</View>}
      <FormScrollView
        ref={scrollRef}
        ScrollViewComponent={ReorderableScrollView}
        stickyHeaderIndices={[isTablet || isKeyboardVisible ? 0 : 1]}
        contentContainerStyle={styles.scrollContent}
      >
        {/* Sticks in place of the drawing: with no sticky child, ScrollView loses its offset. */}
        <View />
        {!isTablet && <View style={styles.topPane}>{drawing}</View>}
        <View style={layoutStyles.narrowContent}>{children}</View>
      </FormScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  sidePane: {
    width: '48%',
    padding: spacing.xl,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
  topPane: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  scrollContent: { maxWidth: '100%', gap: 0, padding: 0 },
});
