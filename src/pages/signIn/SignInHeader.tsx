import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LOCALES } from '../../domain/preferences';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { changeLocale } from '../../redux/preferencesSlice';
import { selectLocale } from '../../redux/selectors';
import { useBreakpoints } from '../../theme/layout';
import { sizes, spacing } from '../../theme/metrics';
import { Logo } from './Logo';

function getDayPeriod(): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date().getHours();
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function SignInHeader() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useAppSelector(selectLocale);
  const { isShort, hasLargeText } = useBreakpoints();
  const isSingleRow = isShort && !hasLargeText;

  return (
    <>
      <View style={isSingleRow ? styles.singleRow : styles.twoRows}>
        <View style={styles.languageToggle}>
          <SegmentedControl
            label={t('settings.language')}
            segments={LOCALES.map((value) => ({ value, label: value.toUpperCase() }))}
            value={locale}
            hasShortLabels
            onChange={(value) => dispatch(changeLocale(value))}
          />
        </View>
        <View style={[styles.brand, { gap: isSingleRow ? spacing.sm : spacing.card }]}>
          <Logo size={isSingleRow ? sizes.touchTarget : 76} />
          <View style={styles.wordmark}>
            <AppText variant={isSingleRow ? 'heading' : 'display'}>{t('common.appName')}</AppText>
            <AppText variant="label" color="accent" maxFontSizeMultiplier={1.5}>
              {t('signIn.audience')}
            </AppText>
          </View>
        </View>
      </View>
      <View style={styles.greeting}>
        <AppText role="heading" variant="title">
          {t(`signIn.greeting.${getDayPeriod()}`)}
        </AppText>
        <AppText color="textSecondary">{t('signIn.subtitle')}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  singleRow: { flexDirection: 'row-reverse', justifyContent: 'space-between' },
  twoRows: { gap: spacing.section, paddingBottom: spacing.gap },
  languageToggle: { alignSelf: 'flex-end', width: 108 },
  brand: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  wordmark: { flexShrink: 1 },
  greeting: { gap: spacing.xs, paddingVertical: spacing.xs },
});
