import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius } from '../../theme';
import Divider from './Divider';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualized list whose rows together look like a RowGroup. */
export default function GroupedItem({ isFirst, isLast, children }: Props) {
  const styles = useStyles();

  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider inset />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
  },
}));
