import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

type Props = { label: string; tone?: Tone };

export function Chip({ label, tone = 'neutral' }: Props) {
  const { colors } = useTheme();

  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Background`] }]}>
      <AppText variant="chip" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
});
