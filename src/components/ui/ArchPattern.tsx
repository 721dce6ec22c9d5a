import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme';

const ARCH_INDEXES = [0, 1, 2, 3];
const STROKE_WIDTH = 1.5;

function buildArchPath(width: number, height: number, archIndex: number): string {
  const center = width / 2;
  const halfWidth = center - STROKE_WIDTH - archIndex * width * 0.11;
  const apex = STROKE_WIDTH + archIndex * width * 0.14;
  const shoulder = apex + halfWidth * 1.3;

  const buildSide = (offset: number) =>
    `M${center} ${apex}` +
    `C${center + offset * 0.56} ${apex + halfWidth * 0.28} ` +
    `${center + offset} ${apex + halfWidth * 0.68} ${center + offset} ${shoulder}` +
    `V${Math.max(height, shoulder)}`;
  return buildSide(-halfWidth) + buildSide(halfWidth);
}

type Props = { width: number; height: number; style?: StyleProp<ViewStyle> };

/** Nested arches for a `brand` background, positioned absolutely through `style`. */
export default function ArchPattern({ width, height, style }: Props) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.pattern, style]}>
      <Svg width={width} height={height}>
        {ARCH_INDEXES.map((archIndex) => (
          <Path
            key={archIndex}
            d={buildArchPath(width, height, archIndex)}
            fill="none"
            stroke={colors.accent}
            strokeWidth={STROKE_WIDTH}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { position: 'absolute', opacity: 0.14, pointerEvents: 'none' },
});
