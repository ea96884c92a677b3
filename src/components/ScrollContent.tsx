import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '../theme/metrics';

type Props = Pick<ScrollViewProps, 'children' | 'refreshControl'> & { bottomInset?: number };

export function ScrollContent({ bottomInset = spacing.gap, refreshControl, children }: Props) {
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={refreshControl}
      alwaysBounceVertical={refreshControl !== undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
  },
});
