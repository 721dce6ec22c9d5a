import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import IconButton from './IconButton';

type Props = { children: ReactNode };

/** Buttons side by side that share the width, and stack when their labels do not fit. */
export default function ButtonRow({ children }: Props) {
  return <View style={styles.row}>{renderCells(children)}</View>;
}

function renderCells(children: ReactNode): ReactNode {
  return Children.map(children, (child) => {
    if (!isValidElement<PropsWithChildren>(child)) return null;
    if (child.type === Fragment) return renderCells(child.props.children);
    return child.type === IconButton ? child : <View style={styles.cell}>{child}</View>;
  });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
