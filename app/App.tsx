import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';

import { RootNavigator } from '@/app/navigation/RootNavigator';
import { colors } from '@/constants/theme';
import type { DeviceServices } from '@/services/device/deviceServices';

import { AppProviders } from './AppProviders';

type Props = { deviceServices: DeviceServices; apiUrl: string };

const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.orangeText,
    background: colors.page,
    card: colors.card,
    text: colors.navy,
    border: colors.border,
  },
};

export function App(props: Props) {
  return (
    <AppProviders {...props}>
      <NavigationContainer theme={navigationTheme}>
        <RootNavigator />
      </NavigationContainer>
    </AppProviders>
  );
}
