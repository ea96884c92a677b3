import { useEffect, type ReactNode } from 'react';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAnnouncement } from '../feedback/useAnnouncement';
import { useBreakpoints, useContentInsets } from '../theme/layout';
import { contentColumn, durations, radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

type Props = {
  title: string;
  /** If false, the back button, a tap on the backdrop and a drag have no effect. */
  isDismissible?: boolean;
  actions: ReactNode;
  children: ReactNode;
  onDismiss: () => void;
  onBackdropTap?: () => void;
};

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

/** Rendered in the view tree, not in a native Modal, which would cover the toast. */
export function BottomSheet({
  title,
  isDismissible = true,
  actions,
  children,
  onDismiss,
  onBackdropTap = onDismiss,
}: Props) {
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  const insets = useContentInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  useAnnouncement(title);

  const dismiss = isDismissible ? onDismiss : undefined;

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss?.();
      return true;
    });
    return () => subscription.remove();
  }, [dismiss]);

  const backdropTap = Gesture.Tap()
    .withTestId('sheetBackdrop')
    .enabled(isDismissible)
    .onStart(() => scheduleOnRN(onBackdropTap));

  // The offset exceeds the ScrollView's touch slop, so overflowing content scrolls instead.
  const drag = Gesture.Pan()
    .withTestId('sheetDrag')
    .enabled(isDismissible)
    .activeOffsetY(spacing.card)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      } else {
        dragOffset.set(withTiming(0, { duration: durations.transition }));
      }
    });

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={dismiss}
      style={[StyleSheet.absoluteFill, styles.container, { paddingTop: insets.top }]}
    >
      <GestureDetector gesture={backdropTap}>
        <Animated.View
          entering={FadeIn.duration(durations.transition)}
          exiting={FadeOut.duration(durations.transition)}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
      </GestureDetector>
      <Animated.View
        entering={SlideInDown.duration(durations.transition)}
        exiting={SlideOutDown.duration(durations.transition)}
        style={styles.column}
      >
        <GestureDetector gesture={drag}>
          <Animated.View
            style={[
              styles.sheet,
              { backgroundColor: colors.surface, paddingBottom: insets.bottom },
              dragStyle,
            ]}
          >
            <View style={[styles.handle, { backgroundColor: colors.progressTrack }]} />
            <AppText
              role="heading"
              variant={isNarrow ? 'subheading' : 'heading'}
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {title}
            </AppText>
            <ScrollView
              tabIndex={0}
              bounces={false}
              style={styles.scrollView}
              contentContainerStyle={styles.section}
            >
              {children}
            </ScrollView>
            <View style={styles.section}>{actions}</View>
          </Animated.View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', overflow: 'hidden' },
  column: { ...contentColumn, flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    gap: spacing.gap,
    paddingTop: 10,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: { alignSelf: 'center', width: 40, height: 5, borderRadius: radius.full },
  title: { flexShrink: 0, marginTop: spacing.xs, paddingHorizontal: spacing.screen },
  scrollView: { flexGrow: 0 },
  section: { gap: spacing.gap, paddingHorizontal: spacing.screen },
});
