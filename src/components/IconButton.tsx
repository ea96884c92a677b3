import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { radius, sizes } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import type { IconComponent } from './icons';
import { ScalePressable } from './ScalePressable';

type Props = {
  label: string;
  icon: IconComponent;
  variant?: 'Bold' | 'Linear';
  color?: ColorName;
  /** If defined, the button has the `switch` role. */
  isChecked?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

export function IconButton({
  label,
  icon: Icon,
  variant = 'Bold',
  color = 'textSecondary',
  isChecked,
  style,
  onPress,
}: Props) {
  const { colors } = useTheme();

  return (
    <ScalePressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon size={22} variant={variant} color={colors[color]} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
