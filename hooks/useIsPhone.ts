import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/theme';

/** The same in both orientations. A small tablet in portrait is neither a phone nor useIsTablet. */
export function useIsPhone(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) <= sizes.phoneMaxShortSide;
}
