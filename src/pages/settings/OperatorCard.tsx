import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Location } from '../../components/icons';
import { useBreakpoints } from '../../theme/layout';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

type Props = { displayName: string; siteName: string };

function getInitials(displayName: string): string {
  const [firstInitial, ...otherInitials] = displayName
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return [firstInitial, otherInitials.pop()].join('').toUpperCase();
}

export function OperatorCard({ displayName, siteName }: Props) {
  const { colors } = useTheme();
  const { hasLargeText } = useBreakpoints();

  return (
    <Card accessible style={styles.card}>
      {!hasLargeText && (
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors.accentBackground }]}>
          <AppText variant="subheading" color="accent">
            {getInitials(displayName)}
          </AppText>
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="subheading">{displayName}</AppText>
        <View style={styles.site}>
          <Location size={15} variant="Bold" color={colors.textSecondary} />
          <AppText variant="footnote" color="textSecondary" style={styles.text}>
            {siteName}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  text: { flex: 1 },
  site: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xxs },
});
