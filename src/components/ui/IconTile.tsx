import { StyleSheet, View } from 'react-native';

import { radius, tones, useTheme, type Tone } from '../../theme';
import Icon, { type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

export default function IconTile({ icon, tone = 'primary', size = 40 }: Props) {
  const { colors } = useTheme();
  const { foreground, container } = tones[tone];

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[container] }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.input },
});
