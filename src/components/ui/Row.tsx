import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme';

type Props = ViewProps & { gap?: keyof typeof spacing; spread?: boolean; wrap?: boolean };

/** Lays out children horizontally and centers them vertically. */
export default function Row({
  gap = 'sm',
  spread = false,
  wrap = false,
  style,
  ...viewProps
}: Props) {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: spacing[gap] },
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
