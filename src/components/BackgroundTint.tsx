import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { backgroundTintOpacity } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

type Props = { color?: string };

const SIZE = 380;

export function BackgroundTint({ color }: Props) {
  const { colors, scheme } = useTheme();
  const gradientId = useId();
  const stopColor = color ?? colors.backgroundTint;

  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={SIZE} height={SIZE}>
        <Defs>
          <RadialGradient id={gradientId} cx="88%" cy="4%" fx="88%" fy="4%" r="84%">
            <Stop offset={0} stopColor={stopColor} stopOpacity={backgroundTintOpacity[scheme]} />
            <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={SIZE} height={SIZE} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
