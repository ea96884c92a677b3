import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { CloseCircle, BackSquare, TickCircle, type IconComponent } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { getServiceName } from '../../domain/entitlements';
import { getRedemptionStatus, type RedemptionStatus } from '../../domain/redemptions';
import type { Redemption } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectDateFormatter, selectLocale } from '../../redux/selectors';
import type { Tone } from '../../theme/colors';
import { useBreakpoints } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { tabularNumbers } from '../../theme/typography';

type Props = { redemption: Redemption };

const STATUS_STYLES: Record<RedemptionStatus, { tone: Tone; icon: IconComponent }> = {
  redeemed: { tone: 'success', icon: TickCircle },
  rejected: { tone: 'error', icon: CloseCircle },
  reversed: { tone: 'neutral', icon: BackSquare },
};

export function RedemptionRow({ redemption }: Props) {
  const { t } = useTranslation();
  const { isNarrow, hasLargeText } = useBreakpoints();
  const locale = useAppSelector(selectLocale);
  const { formatSiteTime } = useAppSelector(selectDateFormatter);
  const status = getRedemptionStatus(redemption);
  const { tone, icon } = STATUS_STYLES[status];

  return (
    <Card accessible style={[styles.card, !hasLargeText && styles.row]}>
      {!isNarrow && <IconTile icon={icon} tone={tone} />}
      <View style={!hasLargeText && styles.texts}>
        <AppText variant="bodyStrong">{getServiceName(redemption, locale)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('common.customer', { label: redemption.customerLabel })}
        </AppText>
      </View>
      <View style={hasLargeText ? styles.statusRow : styles.statusColumn}>
        <AppText variant="footnoteStrong" style={tabularNumbers}>
          {formatSiteTime(redemption.createdAt)}
        </AppText>
        <Chip tone={tone} label={t(`redemptions.status.${status}`)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, marginBottom: 10, paddingHorizontal: 14, paddingVertical: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  statusColumn: { alignItems: 'flex-end', gap: spacing.xxs },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
