import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

export function Card({ style, ...props }: ViewProps) {
  const { colors } = useTheme();

  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.card, borderRadius: radius.card },
});
