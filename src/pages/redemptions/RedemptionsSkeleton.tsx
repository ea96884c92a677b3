import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Card } from '../../components/Card';
import { REDEMPTION_STATUSES } from '../../domain/redemptions';
import { useBreakpoints } from '../../theme/layout';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const ROW_OPACITIES = [1, 0.75, 0.5, 0.25];

export function RedemptionsSkeleton() {
  const { t } = useTranslation();
  const { isNarrow } = useBreakpoints();

  return (
    <View accessible role="progressbar" aria-label={t('redemptions.loading')} style={styles.list}>
      <Card style={styles.totals}>
        {REDEMPTION_STATUSES.map((status) => (
          <View key={status} style={styles.total}>
            <Placeholder width={40} height={30} />
            <Placeholder width={64} height={12} />
          </View>
        ))}
      </Card>
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.row, { opacity }]}>
          {!isNarrow && <Placeholder width={40} height={40} />}
          <View style={styles.texts}>
            <Placeholder width="80%" height={14} />
            <Placeholder width="50%" height={12} />
          </View>
          <Placeholder width={64} height={20} />
        </Card>
      ))}
    </View>
  );
}

function Placeholder({ width, height }: { width: DimensionValue; height: number }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.placeholder, { width, height, backgroundColor: colors.progressTrack }]} />
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  totals: { flexDirection: 'row', paddingHorizontal: 0 },
  total: { flex: 1, alignItems: 'center', gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: 14 },
  texts: { flex: 1, gap: spacing.sm },
  placeholder: { borderRadius: radius.iconTile },
});
