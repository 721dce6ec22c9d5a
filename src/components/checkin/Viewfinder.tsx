import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ScanFeedbackKind } from '../../services/ScanFeedback';
import { useTheme, type ColorName } from '../../theme';

const CORNERS =
  'M3 58V36Q3 3 36 3H58 M182 3H204Q237 3 237 36V58 M237 182V204Q237 237 204 237H182 M58 237H36Q3 237 3 204V182';

const CORNER_COLORS: Record<ScanFeedbackKind, ColorName> = {
  success: 'success',
  warning: 'scanWarning',
  failure: 'danger',
};

type Props = { kind: ScanFeedbackKind | null };

/** The aiming frame. It takes the color of the result, and shrinks on a short screen. */
export default function Viewfinder({ kind }: Props) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.area}>
      <View style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 240 240">
          <Path
            d={CORNERS}
            fill="none"
            stroke={colors[kind ? CORNER_COLORS[kind] : 'white']}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 96, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', width: 240, height: '100%', maxHeight: 240 },
});
