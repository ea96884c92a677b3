import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ArrowRight2 } from '../../components/icons';
import { ScalePressable } from '../../components/ScalePressable';
import { isRedeemable } from '../../domain/entitlements';
import type { Entitlement } from '../../domain/types';
import { useBreakpoints } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { BalanceRing } from './BalanceRing';
import { EntitlementActivity } from './EntitlementActivity';
import { useEntitlementText } from './useEntitlementText';

type Props = { entitlement: Entitlement; isScannedTicket: boolean; onPress: () => void };

export function EntitlementCard({ entitlement, isScannedTicket, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useBreakpoints();
  const { formatName, formatBalance, formatValidity } = useEntitlementText();
  const isEnabled = isRedeemable(entitlement);

  const rejectionChip = entitlement.rejectionCode && (
    <Chip label={t(`entitlement.rejection.${entitlement.rejectionCode}`)} />
  );

  return (
    <ScalePressable disabled={!isEnabled} onPress={onPress} style={styles.item}>
      <Card style={[styles.card, { borderColor: isScannedTicket ? colors.brand : colors.surface }]}>
        <View style={styles.row}>
          {!hasLargeText && <BalanceRing entitlement={entitlement} />}
          <View style={styles.texts}>
            {isScannedTicket && <Chip tone="accent" label={t('entitlement.scannedTicket')} />}
            <AppText variant="cardTitle" color={isEnabled ? 'text' : 'textSecondary'}>
              {formatName(entitlement)}
            </AppText>
            {isEnabled && (
              <AppText variant="footnoteStrong" color="success">
                {formatBalance(entitlement)}
              </AppText>
            )}
            <AppText variant="caption" color="textSecondary">
              {formatValidity(entitlement)}
            </AppText>
            {isNarrow && rejectionChip}
          </View>
          {!isNarrow && rejectionChip}
          {isEnabled && !isNarrow && <ArrowRight2 size={18} color={colors.textSecondary} />}
        </View>
        <EntitlementActivity entitlement={entitlement} />
      </Card>
    </ScalePressable>
  );
}

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  item: { marginBottom: spacing.gap },
  card: {
    gap: spacing.gap,
    padding: spacing.card - BORDER_WIDTH,
    paddingVertical: spacing.gap,
    borderWidth: BORDER_WIDTH,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  texts: { flex: 1, alignItems: 'flex-start', gap: 1 },
});
