import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { useBreakpoints } from '../theme/layout';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import type { IconComponent } from './icons';
import { IconTile } from './IconTile';

type Props = { icon: IconComponent; tone?: Tone; title: string; body: string };

/** The centred content of an empty or failed screen. */
export function StatusMessage({ icon, tone, title, body }: Props) {
  const { isShort } = useBreakpoints();

  return (
    <View style={[styles.message, !isShort && styles.padded]}>
      <IconTile icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.body}>
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  padded: { paddingVertical: spacing.section },
  title: { marginTop: spacing.gap },
  body: { maxWidth: 320 },
});
