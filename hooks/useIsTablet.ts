import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/theme';

import { useIsPhone } from './useIsPhone';

/** True if the window has room for two panes. A phone in landscape is wide enough, but too low. */
export function useIsTablet(): boolean {
  const isPhone = useIsPhone();
  return useWindowDimensions().width >= sizes.tabletMinWidth && !isPhone;
}
