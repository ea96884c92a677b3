import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { getRedemptionStatus, REDEMPTION_STATUSES } from '../../domain/redemptions';
import type { Redemption } from '../../domain/types';
import { useBreakpoints } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { tabularNumbers } from '../../theme/typography';

type Props = { redemptions: Redemption[] };

export function DayTotals({ redemptions }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { hasLargeText } = useBreakpoints();

  return (
    <Card style={!hasLargeText && styles.columns}>
      {REDEMPTION_STATUSES.map((status, index) => {
        const count = redemptions.filter(
          (redemption) => getRedemptionStatus(redemption) === status,
        ).length;
        const label = t(`redemptions.status.${status}`);
        const dividerStyle = index > 0 && { borderLeftWidth: 1, borderColor: colors.border };
        return (
          <View
            key={status}
            accessible
            role="group"
            aria-label={`${label}: ${count}`}
            style={hasLargeText ? styles.row : [styles.column, dividerStyle]}
          >
            <AppText
              variant="title"
              color={status === 'redeemed' ? 'success' : 'text'}
              style={tabularNumbers}
            >
              {count}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', paddingHorizontal: 0 },
  column: { flex: 1, alignItems: 'center' },
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.gap,
  },
});
