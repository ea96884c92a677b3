import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig, type ToastData } from 'react-native-toast-message';

import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Danger, TickCircle } from '../components/icons';
import { IconTile } from '../components/IconTile';
import { useContentInsets } from '../theme/layout';
import { contentColumn, durations, shadows, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import type { ToastTone } from './toast';
import { useAnnouncement } from './useAnnouncement';

// The library only moves a hidden toast off the screen, where a screen reader would still find it.
const TOAST_LAYOUTS: ToastConfig = {
  success: (toast) => toast.isVisible && <ToastCard {...toast} tone="success" />,
  error: (toast) => toast.isVisible && <ToastCard {...toast} tone="error" />,
};

export function ToastHost() {
  const insets = useContentInsets();
  const duration = useReducedMotion() ? 0 : durations.transition;

  return (
    <Toast
      config={TOAST_LAYOUTS}
      position="bottom"
      // Above the bottom button, where Confirm was, so that the toast receives any extra taps.
      bottomOffset={insets.bottom + sizes.button + spacing.gap}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

function ToastCard({ tone, text1: title, text2: body }: ToastData & { tone: ToastTone }) {
  const { colors } = useTheme();
  useAnnouncement(title, body);

  return (
    <View style={styles.column}>
      <Card
        accessible
        role="alert"
        style={[
          styles.card,
          { backgroundColor: colors.elevatedSurface, borderColor: colors.elevatedBorder },
        ]}
      >
        <IconTile icon={tone === 'success' ? TickCircle : Danger} tone={tone} />
        <View style={styles.texts}>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {body}
          </AppText>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, paddingHorizontal: spacing.card },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
});
