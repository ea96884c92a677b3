import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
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

/** The toast fades in where Confirm was, without sliding, so that it receives any extra tap. */
export function ToastHost() {
  const insets = useContentInsets();

  return (
    <Toast
      config={TOAST_LAYOUTS}
      position="bottom"
      bottomOffset={insets.bottom + sizes.button + spacing.gap}
      animationConfig={{ type: 'timing', duration: 0 }}
    />
  );
}

function ToastCard({ tone, text1: title, text2: body }: ToastData & { tone: ToastTone }) {
  const { colors } = useTheme();
  useAnnouncement(title, body);

  return (
    <Animated.View entering={FadeIn.duration(durations.transition)} style={styles.column}>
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
    </Animated.View>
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
