import { View, type DimensionValue } from 'react-native';

import { useTheme } from '../../theme';

type Props = { width?: DimensionValue; height?: number; borderRadius?: number };

/** One placeholder block. Put blocks inside a SkeletonGroup. */
export default function Skeleton({ width = '100%', height = 14, borderRadius = 6 }: Props) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.surfaceVariant }} />;
}
