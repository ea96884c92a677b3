import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { RenderErrorFallback } from './components/RenderErrorFallback';
import { ToastHost } from './feedback/ToastHost';
import { createI18n } from './i18n/createI18n';
import { createStore } from './redux/createStore';
import { useAppDispatch, useAppSelector } from './redux/hooks';
import { lookupCleared } from './redux/lookupSlice';
import { loadPreferences } from './redux/preferencesSlice';
import { loadSession } from './redux/sessionSlice';
import { RootNavigator } from './routes/RootNavigator';
import type { Services } from './services/Services';
import { ThemeProvider, useTheme } from './theme/ThemeProvider';
import { fontAssets } from './theme/typography';

void preventAutoHideAsync();

type Props = { services: Services };

export function App({ services }: Props) {
  const [store] = useState(() => createStore(services));

  return (
    <Provider store={store}>
      <AppContent />
    </Provider>
  );
}

function AppContent() {
  const dispatch = useAppDispatch();
  const isReady = useStartup();
  const { locale, themeMode } = useAppSelector((state) => state.preferences);
  const i18n = useMemo(() => createI18n(locale), [locale]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider mode={themeMode}>
            <SystemColors />
            {/* A screen that throws on its first render runs no cleanup of its own. */}
            <ErrorBoundary
              FallbackComponent={RenderErrorFallback}
              onError={() => dispatch(lookupCleared())}
            >
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Reads the fonts and the stored state, then hides the splash screen. Makes no request. */
function useStartup(): boolean {
  const dispatch = useAppDispatch();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isStorageRead, setIsStorageRead] = useState(false);
  const isReady = isStorageRead && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    // A failed read leaves the default preferences and no session, which opens Sign-in.
    void Promise.all([dispatch(loadPreferences()), dispatch(loadSession())]).then(() =>
      setIsStorageRead(true),
    );
  }, [dispatch]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  return isReady;
}

/** Applies the theme to the system bars, native controls and the root view. */
function SystemColors() {
  const { scheme, colors } = useTheme();
  const themeMode = useAppSelector((state) => state.preferences.themeMode);

  useEffect(() => {
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  }, [themeMode]);

  useEffect(() => {
    setBackgroundColorAsync(colors.background).catch(console.warn);
  }, [colors.background]);

  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
