import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { Card } from './Card';
import { LIST_ROW_TEXT_INSET } from './ListRow';

type Props = { children: ReactNode };

export function ListCard({ children }: Props) {
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  divider: { height: 1, marginLeft: LIST_ROW_TEXT_INSET },
});
