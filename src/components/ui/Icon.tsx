import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { useTheme, type ColorName } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

const DIRECTIONAL_ICON_PATTERN =
  /-(left|right)\b|^(send|undo|redo|reply|login|logout|open-in-new)\b/;

type Props = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. Name directional icons for left-to-right; they mirror in Arabic. */
export default function Icon({ name, size = 22, color = 'text' }: Props) {
  const { colors } = useTheme();
  const { isRtl } = useServices().layoutDirection;

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isRtl && DIRECTIONAL_ICON_PATTERN.test(name) ? styles.mirrored : undefined}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
