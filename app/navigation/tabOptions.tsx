import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';

/** The icons that have an outline form as well as a filled one. */
type TabIconName = {
  [Name in IconName]: `${Name}-outline` extends IconName ? Name : never;
}[IconName];

const TAB_BAR_HEIGHT = 58;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  return {
    tabBarActiveTintColor: colors.orangeText,
    tabBarInactiveTintColor: colors.secondaryText,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
    tabBarLabelPosition: isTablet ? 'beside-icon' : 'below-icon',
    tabBarLabelStyle: [styles.label, isTablet ? styles.tabletLabel : styles.phoneLabel],
    tabBarAllowFontScaling: false,
    sceneStyle: { paddingLeft: insets.left, paddingRight: insets.right },
  };
}

export function buildTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
  };
}

const styles = StyleSheet.create({
  label: { fontFamily: 'System', fontWeight: '600' },
  tabletLabel: { fontSize: 14 },
  // The negative margin takes back the tab's padding, so that five labels fit 360 dp.
  phoneLabel: { fontSize: 11, lineHeight: 16, marginHorizontal: -5, maxWidth: 80 },
});
