import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Danger } from '../../components/icons';
import { useBreakpoints } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

type Props = { nextStep: string };

export function NothingToRedeemCard({ nextStep }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();

  return (
    <Card
      accessible
      role="alert"
      style={[styles.card, { backgroundColor: colors.urgentBackground }]}
    >
      {!isNarrow && (
        <View style={styles.icon}>
          <Danger size={36} variant="Bold" color={colors.urgent} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="heading" color="urgent">
          {t('result.nothingToRedeem')}
        </AppText>
        <AppText variant="bodyStrong" color="urgent">
          {nextStep}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  icon: { paddingHorizontal: spacing.card },
  texts: { flex: 1, gap: spacing.xxs },
});
