import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from './deviceServices';

// By default NetInfo polls a Google URL. A server on the local network is reachable without it.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const expoConnectivity: Connectivity = {
  onOnlineChange: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),

  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports 'inactive' while a system dialog covers the app, which is still on screen.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
