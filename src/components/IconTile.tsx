import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import type { IconComponent } from './icons';

type Props = { icon: IconComponent; tone?: Tone; size?: keyof typeof ICON_PROPS };

const ICON_PROPS = {
  small: { size: 20, variant: 'Bold' },
  medium: { size: 26, variant: 'Bold' },
  large: { size: 42, variant: 'Linear' },
} as const;

export function IconTile({ icon: Icon, tone = 'accent', size = 'small' }: Props) {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={[styles.tile, styles[size], { backgroundColor: colors[`${tone}Background`] }]}
    >
      <Icon color={colors[tone]} {...ICON_PROPS[size]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.iconTile },
  small: { width: 40, height: 40 },
  medium: { width: 48, height: 48 },
  large: { width: 84, height: 84, borderRadius: radius.banner },
});
