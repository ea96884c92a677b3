import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from './metrics';

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.3;

type Breakpoints = { isNarrow: boolean; isShort: boolean; hasLargeText: boolean };

/** Window dimensions are divided by the font scale, because larger text leaves less room. */
export function useBreakpoints(): Breakpoints {
  const { width, height, fontScale } = useWindowDimensions();

  return {
    isNarrow: width / fontScale < NARROW_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}

type ContentInsets = { top: number; bottom: number; bottomWithTabBar: number };

/** Distances that keep content clear of the system bars and the floating tab bar. */
export function useContentInsets(): ContentInsets {
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom + spacing.xs, spacing.card);

  return {
    top: insets.top + spacing.gap,
    bottom,
    bottomWithTabBar: bottom + sizes.tabBar + spacing.card,
  };
}
