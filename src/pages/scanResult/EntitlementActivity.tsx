import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Clock, CloudCross, TickCircle, type IconComponent } from '../../components/icons';
import type { Entitlement } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectDateFormatter, selectOperator } from '../../redux/selectors';
import type { Tone } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useEntitlementText } from './useEntitlementText';

type Props = { entitlement: Entitlement };

/** Shows the entitlement's unconfirmed attempt, or else its last redemption if that was today. */
export function EntitlementActivity({ entitlement: { id, lastRedemption } }: Props) {
  const { t } = useTranslation();
  const { formatLastRedemption } = useEntitlementText();
  const { isToday } = useAppSelector(selectDateFormatter);
  const operator = useAppSelector(selectOperator);
  const isUnconfirmed = useAppSelector(
    (state) =>
      id in state.pendingRedemptions.byEntitlementId &&
      state.confirmation?.request.entitlementId !== id,
  );

  if (isUnconfirmed) {
    return <ActivityLabel tone="warning" icon={CloudCross} text={t('entitlement.unconfirmed')} />;
  }
  if (lastRedemption && isToday(lastRedemption.createdAt)) {
    const isOwnRedemption = lastRedemption.operatorId === operator.id;
    return (
      <ActivityLabel
        tone={isOwnRedemption ? 'success' : 'warning'}
        icon={isOwnRedemption ? TickCircle : Clock}
        text={formatLastRedemption(lastRedemption)}
      />
    );
  }
  return null;
}

type ActivityLabelProps = { tone: Tone; icon: IconComponent; text: string };

function ActivityLabel({ tone, icon: Icon, text }: ActivityLabelProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.label, { backgroundColor: colors[`${tone}Background`] }]}>
      <Icon size={16} variant="Bold" color={colors[tone]} />
      <AppText variant="captionStrong" color={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: radius.iconTile,
  },
  text: { flex: 1 },
});
