import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, Row } from '../ui';

type Props = {
  headers: string[];
  /** Each row is a label, followed by its figures. */
  rows: string[][];
};

export default function FigureTable({ headers, rows }: Props) {
  return (
    <View role="table" style={styles.table}>
      {[headers, ...rows].map((cells, rowIndex) => (
        <Row key={rowIndex} role="row" gap="sm">
          {cells.map((cell, columnIndex) => (
            <AppText
              key={columnIndex}
              role={rowIndex === 0 ? 'columnheader' : 'cell'}
              variant={rowIndex === 0 ? 'small' : 'label'}
              color={rowIndex === 0 ? 'textSecondary' : 'text'}
              align={columnIndex === 0 ? 'start' : 'end'}
              style={styles.cell}
            >
              {cell}
            </AppText>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ table: { gap: spacing.sm }, cell: { flex: 1 } });
