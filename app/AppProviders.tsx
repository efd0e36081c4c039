import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { SessionProvider } from '@/contexts/SessionProvider';
import { createI18n } from '@/locales/i18n';
import type { DeviceServices } from '@/services/device/deviceServices';
import {
  getDeviceLanguage,
  getLocaleTag,
  loadLanguage,
} from '@/services/language/languagePreference';

import { CrashScreen } from './CrashScreen';

type Props = { deviceServices: DeviceServices; apiUrl: string; children: ReactNode };

export function AppProviders({ deviceServices, apiUrl, children }: Props) {
  const [i18n] = useState(() => createI18n(getLocaleTag(getDeviceLanguage())));

  useEffect(() => {
    void loadLanguage(deviceServices.preferences).then(getLocaleTag).then(i18n.changeLanguage);
  }, [deviceServices, i18n]);

  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <StatusBar style="dark" />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <SessionProvider deviceServices={deviceServices} apiUrl={apiUrl}>
                <ToastProvider>{children}</ToastProvider>
              </SessionProvider>
            </ErrorBoundary>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
