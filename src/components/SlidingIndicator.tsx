import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { durations, spacing } from '../theme/metrics';

type Props = {
  selectedIndex: number;
  itemCount: number;
  isVertical?: boolean;
  style: StyleProp<ViewStyle>;
};

/** Marks the selected item in a parent that holds `itemCount` items of equal size. */
export function SlidingIndicator({ selectedIndex, itemCount, isVertical = false, style }: Props) {
  const position = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: durations.transition }),
  );

  const frameStyle = useAnimatedStyle(() => {
    const offset = `${(position.get() * 100) / itemCount}%` as const;
    const length = `${100 / itemCount}%` as const;
    return {
      top: isVertical ? offset : 0,
      left: isVertical ? 0 : offset,
      width: isVertical ? '100%' : length,
      height: isVertical ? length : '100%',
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.frame, frameStyle]}>
      <View style={[styles.indicator, style]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', padding: spacing.xs },
  indicator: { flex: 1 },
});
