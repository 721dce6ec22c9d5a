import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme';
import Card from './Card';
import Row from './Row';
import RowGroup from './RowGroup';
import Skeleton from './Skeleton';
import SkeletonGroup from './SkeletonGroup';

type Props = {
  /** `detail` puts a summary card above the rows. */
  variant?: 'rows' | 'cards' | 'detail';
  count?: number;
};

export default function ListSkeleton({
  variant = 'rows',
  count = variant === 'rows' ? 7 : 4,
}: Props) {
  const indexes = Array.from({ length: count }, (_, index) => index);

  if (variant === 'cards') {
    return (
      <SkeletonGroup>
        {indexes.map((index) => (
          <Card key={index}>
            <TitleSkeleton tileSize={52} />
            <Skeleton height={6} />
            <Skeleton width="35%" height={12} />
          </Card>
        ))}
      </SkeletonGroup>
    );
  }
  return (
    <SkeletonGroup>
      {variant === 'detail' && <Skeleton height={140} borderRadius={radius.summaryCard} />}
      <RowGroup>
        {indexes.map((index) => (
          <View key={index} style={styles.row}>
            <TitleSkeleton tileSize={40} />
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

function TitleSkeleton({ tileSize }: { tileSize: number }) {
  return (
    <Row gap="md">
      <Skeleton width={tileSize} height={tileSize} borderRadius={radius.input} />
      <View style={styles.lines}>
        <Skeleton width="70%" />
        <Skeleton width="45%" height={11} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  lines: { flex: 1, gap: 10 },
});
