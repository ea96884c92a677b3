import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { durations, sizes } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

type Props = {
  /** The filled fraction, from 0 to 1. */
  progress: number;
  children: ReactNode;
};

const STROKE_WIDTH = 5.5;
const CENTER = sizes.ring / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({ progress, children }: Props) {
  const { colors } = useTheme();
  const animatedProgress = useDerivedValue(() =>
    withTiming(progress, { duration: durations.emphasis }),
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedProgress.get()),
    // An arc of length zero would still draw its round cap.
    strokeOpacity: animatedProgress.get() > 0 ? 1 : 0,
  }));

  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.rotation}>
        <Svg width={sizes.ring} height={sizes.ring}>
          <Circle {...CIRCLE_PROPS} stroke={colors.progressTrack} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={colors.success}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: sizes.ring, height: sizes.ring, alignItems: 'center', justifyContent: 'center' },
  rotation: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
