import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme';

type Props = { size?: number };

/** The app's mark, for a `brand` background. */
export default function BrandMark({ size = 64 }: Props) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        d="M16 52V32C16 22 23 15.5 32 11C41 15.5 48 22 48 32V52"
        fill="none"
        stroke={colors.onBrand}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M24 54V36C24 30.5 27.5 27.2 32 25C36.5 27.2 40 30.5 40 36V54Z"
        fill={colors.accent}
      />
    </Svg>
  );
}
