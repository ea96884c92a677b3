import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentInsets } from '../theme/layout';
import { ScrollContent } from './ScrollContent';

type Props = { children: ReactNode };

/** With edge-to-edge the keyboard does not resize the window, so Android needs `padding` too. */
export function FormContent({ children }: Props) {
  const { top: screenContentOffset } = useSafeAreaInsets();
  const { bottom } = useContentInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={screenContentOffset}
      style={styles.container}
    >
      <ScrollContent bottomInset={bottom}>{children}</ScrollContent>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
