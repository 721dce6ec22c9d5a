import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { spacing, useTheme } from '../../theme';
import { Icon } from '../ui';

type Props = { edge: 'start' | 'end' };

/** Fades one edge of a horizontal strip and points at the content beyond it. Taps pass through. */
export default function OverflowCue({ edge }: Props) {
  const { colors } = useTheme();
  const { isRtl } = useServices().layoutDirection;
  const edgeX = (edge === 'end') === isRtl ? 0 : 1;

  return (
    <LinearGradient
      aria-hidden
      colors={[colors.background, colors.background, `${colors.background}00`]}
      locations={[0, 0.5, 1]}
      start={{ x: edgeX, y: 0 }}
      end={{ x: 1 - edgeX, y: 0 }}
      style={[styles.cue, styles[edge]]}
    >
      <Icon
        name={edge === 'end' ? 'chevron-right' : 'chevron-left'}
        size={20}
        color="textSecondary"
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cue: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 52,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    pointerEvents: 'none',
  },
  start: { start: 0, alignItems: 'flex-start' },
  end: { end: 0, alignItems: 'flex-end' },
});
