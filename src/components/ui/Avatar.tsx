import { StyleSheet, View } from 'react-native';

import { radius, tones, useTheme, type Tone } from '../../theme';
import { getInitials } from '../../utils/initials';
import AppText from './AppText';

const AVATAR_TONES: readonly Tone[] = ['primary', 'warning', 'success', 'info', 'danger'];

function selectTone(name: string): Tone {
  const checksum = [...name].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 997,
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

type Props = { name: string; size?: number; tone?: Tone };

export default function Avatar({ name, size = 40, tone = selectTone(name) }: Props) {
  const { colors } = useTheme();
  const { foreground, container } = tones[tone];
  const fontSize = Math.max(10, Math.round(size * 0.35));

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[container] }]}
    >
      <AppText
        variant="bodyStrong"
        color={foreground}
        align="center"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
