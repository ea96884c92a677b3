import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ArrowRight, Unlimited } from '../../../components/icons';
import type { ColorName } from '../../../theme/colors';
import { useBreakpoints } from '../../../theme/layout';
import { radius, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { tabularNumbers } from '../../../theme/typography';

type Props = { remainingUses: number | null };

export function BalancePreview({ remainingUses }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.inputBackground }];
  const iconStyle = [styles.icon, { backgroundColor: colors.surface }];

  if (remainingUses === null) {
    return (
      <Card accessible style={[cardStyle, styles.unlimitedCard]}>
        <View style={iconStyle}>
          <Unlimited size={28} color={colors.success} />
        </View>
        <View style={styles.column}>
          <AppText variant="heading">{t('entitlement.unlimited')}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {t('confirm.unlimitedBody')}
          </AppText>
        </View>
      </Card>
    );
  }
  return (
    <Card accessible style={cardStyle}>
      <Balance label={t('confirm.before')} count={remainingUses} color="textSecondary" />
      <View style={iconStyle}>
        <ArrowRight size={20} color={colors.text} />
      </View>
      <Balance label={t('confirm.after')} count={Math.max(remainingUses - 1, 0)} color="text" />
    </Card>
  );
}

type BalanceProps = { label: string; count: number; color: ColorName };

function Balance({ label, count, color }: BalanceProps) {
  const { isShort } = useBreakpoints();

  return (
    <View style={[styles.column, styles.balance]}>
      <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1.3} isCentered>
        {label}
      </AppText>
      <AppText
        variant={isShort || count > 9999 ? 'title' : 'balance'}
        color={color}
        isCentered
        style={tabularNumbers}
      >
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 14,
  },
  unlimitedCard: { gap: spacing.gap, paddingHorizontal: spacing.card },
  icon: { padding: 9, borderRadius: radius.full },
  column: { flex: 1 },
  balance: { alignSelf: 'flex-end', gap: spacing.xxs },
});
