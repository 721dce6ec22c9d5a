import { Text, type TextProps } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { typography, useTheme, type ColorName, type TextVariant } from '../../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
};

export default function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  const { isRtl, textAlignStart } = useServices().layoutDirection;
  const alignments = {
    start: textAlignStart,
    center: 'center',
    end: textAlignStart === 'left' ? 'right' : 'left',
  } as const;

  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        {
          color: colors[color],
          textAlign: alignments[align],
          writingDirection: isRtl ? 'rtl' : 'ltr',
        },
        style,
      ]}
    />
  );
}
