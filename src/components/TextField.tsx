import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../feedback/useAnnouncement';
import { radius, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { inputTypography, tabularNumbers } from '../theme/typography';
import { AppText } from './AppText';
import type { IconComponent } from './icons';

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  ref?: Ref<TextInput>;
  label: string;
  icon: IconComponent;
  variant?: keyof typeof inputTypography;
  error?: string;
  hint?: string;
  characterCount?: number;
  action?: ReactNode;
};

export function TextField({
  label,
  icon: Icon,
  variant = 'text',
  error,
  hint,
  characterCount,
  action,
  ...inputProps
}: Props) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  const frameColors = isFocused
    ? { backgroundColor: colors.surface, borderColor: colors.brand }
    : { backgroundColor: colors.inputBackground, borderColor: colors.inputBackground };
  const supportingText = error ?? hint;

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {label}
      </AppText>
      <View
        style={[styles.frame, frameColors, error !== undefined && { borderColor: colors.error }]}
      >
        <View style={styles.icon}>
          <Icon size={20} variant="Bold" color={colors.textSecondary} />
        </View>
        <TextInput
          aria-label={label}
          accessibilityHint={supportingText}
          autoCorrect={false}
          spellCheck={false}
          cursorColor={colors.brand}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputTypography[variant],
            { color: colors.text, paddingRight: action ? 0 : spacing.gap },
          ]}
          {...inputProps}
        />
        {action}
      </View>
      {supportingText !== undefined && (
        <View style={styles.footer}>
          <AppText variant="caption" color={error ? 'error' : 'textSecondary'}>
            {supportingText}
          </AppText>
          {characterCount !== undefined && (
            <AppText aria-hidden variant="caption" color="textSecondary" style={styles.count}>
              {characterCount}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.control,
  },
  // The icon overlaps the input's padding, so that a tap on it focuses the input.
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2 * BORDER_WIDTH,
    paddingLeft: 46,
    paddingVertical: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.gap,
    paddingHorizontal: spacing.xxs,
  },
  count: { ...tabularNumbers, flexShrink: 0 },
});
