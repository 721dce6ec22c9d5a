import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import Card from './Card';
import Stat, { type StatProps } from './Stat';

type Props = { stats: readonly (Omit<StatProps, 'onBrand'> & { onPress?: () => void })[] };

/** A row of equal cards, each with one short figure. */
export default function StatTiles({ stats }: Props) {
  return (
    <View style={styles.row}>
      {stats.map(({ onPress, ...stat }) => (
        <Card key={stat.label} onPress={onPress} style={styles.tile}>
          <Stat {...stat} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, paddingHorizontal: spacing.md },
});
