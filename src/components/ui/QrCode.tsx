import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { radius, useTheme } from '../../theme';

type Props = {
  value: string;
  /** The accessible name. */
  label: string;
  size?: number;
};

/** Dark on white with a quiet zone in both themes, as scanners require. */
export default function QrCode({ value, label, size = 180 }: Props) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        alignSelf: 'center',
        padding: size / 10,
        borderRadius: radius.input,
        backgroundColor: colors.white,
      }}
    >
      <QRCode value={value} size={size} color={colors.black} backgroundColor={colors.white} />
    </View>
  );
}
