import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';

type Props = { inset?: boolean };

export default function Divider({ inset = false }: Props) {
  const styles = useStyles();
  return <View style={[styles.line, inset && styles.inset]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.lg },
}));
