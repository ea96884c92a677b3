import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import {
  CalendarRemove,
  Clock,
  CloseCircle,
  TickCircle,
  type IconComponent,
} from '../../components/icons';
import type { LookupOutcome } from '../../domain/types';
import { playHaptic, type HapticName } from '../../feedback/haptics';
import { useAnnouncement } from '../../feedback/useAnnouncement';
import { outcomeColors } from '../../theme/colors';
import { useBreakpoints } from '../../theme/layout';
import { iconSpring, radius, spacing } from '../../theme/metrics';

type Props = {
  outcome: LookupOutcome;
  subtitle: string;
  /** Announced after the outcome, and not displayed. */
  announcementSuffix?: string;
  hapticOverride?: HapticName;
};

const OUTCOME_SIGNALS: Record<LookupOutcome, { icon: IconComponent; haptic: HapticName }> = {
  VALID: { icon: TickCircle, haptic: 'success' },
  ALREADY_USED: { icon: Clock, haptic: 'warning' },
  EXPIRED: { icon: CalendarRemove, haptic: 'heavyImpact' },
  UNRECOGNISED: { icon: CloseCircle, haptic: 'error' },
};

export function OutcomeBanner({ outcome, subtitle, announcementSuffix, hapticOverride }: Props) {
  const { t } = useTranslation();
  const { isShort } = useBreakpoints();
  const gradientId = useId();
  const iconScale = useSharedValue(0.5);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: iconScale.get() }] }));

  const Icon = OUTCOME_SIGNALS[outcome].icon;
  const haptic = hapticOverride ?? OUTCOME_SIGNALS[outcome].haptic;
  const { gradient, text: color, iconBackground } = outcomeColors[outcome];
  const title = t(`result.outcome.${outcome}`);
  // The VALID banner is a row, which leaves the screen to the entitlements.
  const isColumn = outcome !== 'VALID';
  const isLarge = isColumn && !isShort;

  useAnnouncement(title, subtitle, announcementSuffix);
  useEffect(() => {
    playHaptic(haptic);
    iconScale.set(withSpring(1, iconSpring));
  }, [haptic, iconScale]);

  return (
    <View
      accessible
      role="status"
      style={[
        styles.banner,
        { backgroundColor: gradient[0] },
        isShort && styles.shortBanner,
        isLarge && styles.largeBanner,
        !isColumn && styles.rowBanner,
      ]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset={0} stopColor={gradient[0]} />
              <Stop offset={1} stopColor={gradient[1]} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Animated.View
        style={[
          styles.icon,
          isLarge && styles.largeIcon,
          isShort && styles.shortIcon,
          { backgroundColor: iconBackground },
          iconStyle,
        ]}
      >
        <Icon size={isLarge ? 56 : 36} variant="Bold" color={color} />
      </Animated.View>
      <View style={styles.texts}>
        <AppText variant={isLarge ? 'display' : 'title'} isCentered={isColumn} style={{ color }}>
          {title}
        </AppText>
        <AppText variant="callout" isCentered={isColumn} style={{ color }}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    gap: spacing.card,
    padding: spacing.screen,
    borderRadius: radius.banner,
    overflow: 'hidden',
  },
  shortBanner: { gap: spacing.xs, padding: spacing.gap },
  largeBanner: { paddingVertical: spacing.section },
  rowBanner: { flexDirection: 'row', gap: spacing.card },
  icon: { padding: spacing.gap, borderRadius: radius.full },
  shortIcon: { padding: spacing.sm },
  largeIcon: { padding: spacing.screen },
  texts: { flexShrink: 1, gap: spacing.xxs },
});
