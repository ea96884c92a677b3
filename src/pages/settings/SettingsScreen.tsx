import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Mobile, Moon, SignOutArrow, Sun1, type IconComponent } from '../../components/icons';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { RecordedRedemptionNotices } from '../../components/RecordedRedemptionNotices';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LOCALES, THEME_MODES, type ThemeMode } from '../../domain/preferences';
import type { Locale } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { changeLocale, changeThemeMode } from '../../redux/preferencesSlice';
import { selectOperator } from '../../redux/selectors';
import { saveOperatorLocale } from '../../redux/sessionSlice';
import { useContentInsets } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { HelpCard } from './HelpCard';
import { OperatorCard } from './OperatorCard';

const THEME_MODE_ICONS: Record<ThemeMode, IconComponent> = {
  system: Mobile,
  light: Sun1,
  dark: Moon,
};

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useContentInsets();
  const dispatch = useAppDispatch();
  const operator = useAppSelector(selectOperator);
  const { locale, themeMode } = useAppSelector((state) => state.preferences);

  function selectLanguage(selectedLocale: Locale) {
    void dispatch(changeLocale(selectedLocale));
    void dispatch(saveOperatorLocale(selectedLocale));
  }

  return (
    <Screen>
      <RecordedRedemptionNotices />
      <ScrollContent bottomInset={insets.bottomWithTabBar}>
        <AppText role="heading" variant="title">
          {t('settings.title')}
        </AppText>
        <OperatorCard displayName={operator.displayName} siteName={operator.site.name} />
        <Section title={t('settings.language')}>
          <Card style={styles.controlCard}>
            <SegmentedControl
              label={t('settings.language')}
              segments={LOCALES.map((value) => ({ value, label: t(`languages.${value}`) }))}
              value={locale}
              onChange={selectLanguage}
            />
          </Card>
        </Section>
        <Section title={t('settings.appearance')}>
          <Card style={styles.controlCard}>
            <SegmentedControl
              label={t('settings.appearance')}
              segments={THEME_MODES.map((value) => ({
                value,
                label: t(`settings.themeMode.${value}`),
                icon: THEME_MODE_ICONS[value],
              }))}
              value={themeMode}
              onChange={(value) => dispatch(changeThemeMode(value))}
            />
          </Card>
        </Section>
        <Section title={t('settings.help')}>
          <HelpCard organisation={operator.organisation} />
        </Section>
        <ListCard>
          <ListRow
            variant="destructive"
            icon={SignOutArrow}
            label={t('signOut.submit')}
            onPress={() => navigation.navigate('SignOut')}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="captionStrong"
        color="textSecondary"
        style={styles.sectionTitle}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, paddingTop: spacing.xxs },
  sectionTitle: { paddingHorizontal: spacing.card },
  controlCard: { padding: spacing.sm },
});
