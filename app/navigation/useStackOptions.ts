import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { useIsPhone } from '@/hooks/useIsPhone';

/** Only tablets rotate: on a phone in landscape, the keyboard leaves no room for a field. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, orientation: useIsPhone() ? 'portrait_up' : 'default' };
}
