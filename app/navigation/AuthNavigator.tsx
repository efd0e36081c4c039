import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ResetPasswordScreen } from '@/app/auth/ResetPasswordScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { SignUpScreen } from '@/app/auth/SignUpScreen';

import type { AuthRoutes } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
