import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { ArrowRight2, type IconComponent } from './icons';
import { ScalePressable } from './ScalePressable';

type Props = {
  icon: IconComponent;
  label: string;
  value?: string;
  isSingleLine?: boolean;
  variant?: keyof typeof VARIANT_COLORS;
  onPress?: () => void;
};

const ICON_SIZE = 22;
export const LIST_ROW_TEXT_INSET = spacing.card + ICON_SIZE + spacing.gap;

const VARIANT_COLORS = {
  default: { icon: 'accent', label: 'text', value: 'textSecondary' },
  detail: { icon: 'textSecondary', label: 'textSecondary', value: 'text' },
  destructive: { icon: 'error', label: 'error', value: 'error' },
} as const;

export function ListRow({
  icon: Icon,
  label,
  value,
  isSingleLine,
  variant = 'default',
  onPress,
}: Props) {
  const { colors } = useTheme();
  const colorNames = VARIANT_COLORS[variant];

  const content = (
    <>
      <Icon size={ICON_SIZE} color={colors[colorNames.icon]} />
      <View style={[styles.texts, isSingleLine && styles.singleLine]}>
        <AppText
          variant="rowLabel"
          color={colorNames.label}
          style={isSingleLine && styles.singleLineLabel}
        >
          {label}
        </AppText>
        {value !== undefined && (
          <AppText
            variant="callout"
            color={colorNames.value}
            numberOfLines={isSingleLine ? 1 : undefined}
          >
            {value}
          </AppText>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <ScalePressable onPress={onPress} style={styles.row}>
      {content}
      {variant === 'default' && <ArrowRight2 size={18} color={colors.textSecondary} />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
  singleLine: { flexWrap: 'nowrap' },
  singleLineLabel: { flexShrink: 0 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
});
