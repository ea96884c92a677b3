import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemeMode } from '../domain/preferences';
import { darkColors, lightColors, type Colors } from './colors';

type Theme = { scheme: 'light' | 'dark'; colors: Colors };

const lightTheme: Theme = { scheme: 'light', colors: lightColors };
const darkTheme: Theme = { scheme: 'dark', colors: darkColors };

const ThemeContext = createContext(lightTheme);

type Props = { mode: ThemeMode; children: ReactNode };

export function ThemeProvider({ mode, children }: Props) {
  const systemScheme = useColorScheme();
  const scheme = mode === 'system' ? systemScheme : mode;

  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
