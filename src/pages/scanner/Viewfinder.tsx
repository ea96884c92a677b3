import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { cameraColors, darkColors } from '../../theme/colors';
import { radius } from '../../theme/metrics';

export type ScanStatus = 'ready' | 'loading' | 'offline';

type Props = {
  status: ScanStatus;
  /** Reduces the height, to make room for a banner on a short screen. */
  isCollapsed: boolean;
};

type Frame = { left: number; top: number; right: number; bottom: number };

const MAX_SIZE = 340;
const STROKE_WIDTH = 5;
const CORNER_LENGTH = 52;

const CORNER_COLORS: Record<ScanStatus, string> = {
  ready: cameraColors.foreground,
  loading: darkColors.brand,
  offline: cameraColors.inactiveFrame,
};

/** Returns the SVG path data of each corner, clockwise, without its initial command letter. */
function getCornerPaths({ left, top, right, bottom }: Frame): string[] {
  const arcRadius = radius.sheet;
  const arc = `A${arcRadius} ${arcRadius} 0 0 1`;
  return [
    `${left} ${top + CORNER_LENGTH} V${top + arcRadius} ${arc} ${left + arcRadius} ${top} H${left + CORNER_LENGTH}`,
    `${right - CORNER_LENGTH} ${top} H${right - arcRadius} ${arc} ${right} ${top + arcRadius} V${top + CORNER_LENGTH}`,
    `${right} ${bottom - CORNER_LENGTH} V${bottom - arcRadius} ${arc} ${right - arcRadius} ${bottom} H${right - CORNER_LENGTH}`,
    `${left + CORNER_LENGTH} ${bottom} H${left + arcRadius} ${arc} ${left} ${bottom - arcRadius} V${bottom - CORNER_LENGTH}`,
  ];
}

/** A full-width strip of scrim with a rounded opening. The camera decodes outside it too. */
export function Viewfinder({ status, isCollapsed }: Props) {
  const { width, height: windowHeight } = useWindowDimensions();
  const size = Math.round(Math.min(width * 0.74, windowHeight * 0.38, MAX_SIZE));
  const height = isCollapsed ? Math.round(size * 0.6) : size;

  const cornerPaths = getCornerPaths({
    left: (width - size) / 2,
    right: (width + size) / 2,
    top: STROKE_WIDTH / 2,
    bottom: height - STROKE_WIDTH / 2,
  });
  const openingPath = `M${cornerPaths.join(' L')} Z`;

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path
          d={`M0 0 H${width} V${height} H0 Z ${openingPath}`}
          fill={cameraColors.scrim}
          fillRule="evenodd"
        />
        {status !== 'ready' && <Path d={openingPath} fill={cameraColors.inactiveOpening} />}
        <Path
          d={`M${cornerPaths.join(' M')}`}
          fill="none"
          stroke={CORNER_COLORS[status]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.center]}>
          <ActivityIndicator size="large" color={cameraColors.foreground} style={styles.spinner} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  spinner: {
    width: 76,
    height: 76,
    borderRadius: radius.full,
    backgroundColor: cameraColors.background,
  },
});
