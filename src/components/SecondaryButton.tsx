import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import type { IconComponent } from './icons';
import { ScalePressable } from './ScalePressable';

type Props = {
  label: string;
  icon?: IconComponent;
  background?: 'surface' | 'inputBackground';
  isDisabled?: boolean;
  onPress: () => void;
};

export function SecondaryButton({
  label,
  icon: Icon,
  background = 'surface',
  isDisabled = false,
  onPress,
}: Props) {
  const { colors } = useTheme();

  return (
    <View style={isDisabled && styles.disabled}>
      <ScalePressable
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.button, { backgroundColor: colors[background] }]}
      >
        {Icon && <Icon size={22} color={colors.text} />}
        <AppText variant="callout" isCentered>
          {label}
        </AppText>
      </ScalePressable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.45 },
});
