import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { typography, type TextVariant } from '../theme/typography';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

// Large variants scale less, as the system's do, so that a long word fits on one line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  balance: 1.2,
  display: 1.15,
  title: 1.25,
  heading: 1.5,
};

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...props }: Props) {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
