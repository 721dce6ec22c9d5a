import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Card from './Card';
import Divider from './Divider';

type Props = { children: ReactNode };

/** A card with a divider between its direct children. Each child supplies its own padding. */
export default function RowGroup({ children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);

  if (rows.length === 0) return null;
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { gap: 0, padding: 0, overflow: 'hidden' } });
