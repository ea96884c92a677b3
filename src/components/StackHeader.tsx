import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '../theme/layout';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ArrowLeft2 } from './icons';

type Props = { title: string };

export function StackHeader({ title }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        label={t('common.back')}
        icon={ArrowLeft2}
        variant="Linear"
        color="text"
        style={{ backgroundColor: colors.surface }}
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant={isNarrow ? 'subheading' : 'heading'}
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
    paddingBottom: spacing.xs,
  },
});
