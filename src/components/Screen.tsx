import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { BackgroundTint } from './BackgroundTint';

type Props = {
  tintColor?: string;
  /** Hides the content from screen readers while a sheet covers it. */
  isCovered?: boolean;
  children: ReactNode;
};

export function Screen({ tintColor, isCovered = false, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      aria-hidden={isCovered}
      style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <BackgroundTint color={tintColor} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { ...contentColumn, flex: 1 },
});
