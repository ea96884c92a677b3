import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import type { IconComponent } from './icons';
import { ScalePressable } from './ScalePressable';

type Props = {
  label: string;
  icon: IconComponent;
  background?: 'primaryButton' | 'success' | 'error';
  isBusy?: boolean;
  onPress: () => void;
};

export function PrimaryButton({
  label,
  icon: Icon,
  background = 'primaryButton',
  isBusy = false,
  onPress,
}: Props) {
  const { colors } = useTheme();

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <AppText variant="subheading" color="filledButtonText">
        {label}
      </AppText>
      <View aria-hidden style={[styles.icon, { backgroundColor: colors.buttonIconBackground }]}>
        {isBusy ? (
          <ActivityIndicator color={colors.filledButtonText} />
        ) : (
          <Icon size={20} variant="Bold" color={colors.filledButtonText} />
        )}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: 11,
    paddingLeft: spacing.screen,
    borderRadius: radius.control,
  },
  icon: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 11 },
});
