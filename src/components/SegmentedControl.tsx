import { StyleSheet, View } from 'react-native';

import { playHaptic } from '../feedback/haptics';
import { useBreakpoints } from '../theme/layout';
import { radius, shadows, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Chip } from './Chip';
import type { IconComponent } from './icons';
import { ScalePressable } from './ScalePressable';
import { SlidingIndicator } from './SlidingIndicator';

type Segment<Value> = { value: Value; label: string; icon?: IconComponent; count?: number };

type Props<Value> = {
  label: string;
  role?: 'radiogroup' | 'tablist';
  segments: Segment<Value>[];
  value: Value;
  /** Keeps the segments in one row at large font sizes. */
  hasShortLabels?: boolean;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  role = 'radiogroup',
  segments,
  value,
  hasShortLabels = false,
  onChange,
}: Props<Value>) {
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useBreakpoints();
  const isVertical = hasLargeText && !hasShortLabels;

  function selectValue(selectedValue: Value) {
    playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <View
      role={role}
      aria-label={label}
      style={[styles.track, !isVertical && styles.row, { backgroundColor: colors.progressTrack }]}
    >
      <SlidingIndicator
        selectedIndex={segments.findIndex((segment) => segment.value === value)}
        itemCount={segments.length}
        isVertical={isVertical}
        style={[styles.indicator, { backgroundColor: colors.selectedSegment }]}
      />
      {segments.map(({ icon: Icon, ...segment }) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <ScalePressable
            key={segment.value}
            {...(role === 'tablist'
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            onPress={() => selectValue(segment.value)}
            style={[styles.segment, !isVertical && styles.rowSegment]}
          >
            {Icon && !isNarrow && <Icon size={18} color={colors[color]} />}
            <AppText variant={isNarrow ? 'captionStrong' : 'bodyStrong'} color={color}>
              {segment.label}
            </AppText>
            {segment.count !== undefined && <Chip label={String(segment.count)} />}
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.control },
  row: { flexDirection: 'row' },
  indicator: { borderRadius: radius.control - spacing.xs, boxShadow: shadows.indicator },
  segment: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  rowSegment: { flex: 1 },
});
