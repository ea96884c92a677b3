import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../feedback/useAnnouncement';
import type { Tone } from '../theme/colors';
import { useBreakpoints } from '../theme/layout';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Danger, type IconComponent } from './icons';

type Props = {
  tone: Tone;
  title: string;
  body?: string;
  icon?: IconComponent;
  action?: ReactNode;
};

export function Notice({ tone, title, body, icon: Icon = Danger, action }: Props) {
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useBreakpoints();
  const isIconHidden = hasLargeText || (isNarrow && action !== undefined);
  useAnnouncement(title, body);

  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Background`] }]}>
      <View accessible role="alert" style={styles.message}>
        {!isIconHidden && <Icon size={20} variant="Bold" color={colors[tone]} />}
        <View style={styles.texts}>
          <AppText variant="footnoteStrong" color={tone}>
            {title}
          </AppText>
          {body !== undefined && (
            <AppText variant="footnote" color={tone}>
              {body}
            </AppText>
          )}
        </View>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: radius.control },
  message: { flex: 1, flexDirection: 'row', gap: 10, padding: spacing.gap },
  texts: { flex: 1 },
});
