import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import IconButton from './IconButton';

type Props = { children: ReactNode };

/** Buttons side by side that share the width, and stack when their labels do not fit. */
export default function ButtonRow({ children }: Props) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => {
        if (!isValidElement(child)) return null;
        return child.type === IconButton ? child : <View style={styles.cell}>{child}</View>;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
