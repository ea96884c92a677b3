import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FormContent } from '../../components/FormContent';
import { InfoCircle } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { SignInForm } from './SignInForm';
import { SignInHeader } from './SignInHeader';

export function SignInScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Screen>
      <FormContent>
        <SignInHeader />
        <SignInForm />
        <View style={styles.help}>
          <View>
            <InfoCircle size={18} color={colors.textSecondary} />
          </View>
          <AppText variant="footnote" color="textSecondary">
            {t('signIn.help')}
          </AppText>
        </View>
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  help: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingTop: spacing.xs,
  },
});
