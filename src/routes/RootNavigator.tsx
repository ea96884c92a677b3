import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ManualEntryScreen } from '../pages/manualEntry/ManualEntryScreen';
import { ScanResultScreen } from '../pages/scanResult/ScanResultScreen';
import { SignOutSheet } from '../pages/settings/SignOutSheet';
import { SignInScreen } from '../pages/signIn/SignInScreen';
import { useAppSelector } from '../redux/hooks';
import { useTheme } from '../theme/ThemeProvider';
import { MainTabs } from './MainTabs';
import type { RootParamList } from './paramLists';

const Stack = createNativeStackNavigator<RootParamList>();

type RootStack = typeof Stack;

// Types `useNavigation()` in the pages, which do not import from routes.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

export function RootNavigator() {
  const isSignedIn = useAppSelector((state) => state.session.operator !== null);
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Main" component={MainTabs} options={{ animation: 'fade' }} />
            <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
            <Stack.Screen name="ScanResult" component={ScanResultScreen} />
            <Stack.Screen
              name="SignOut"
              component={SignOutSheet}
              options={{ presentation: 'transparentModal', animation: 'fade' }}
            />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ animation: 'fade' }} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
