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
  // Truncated text is clipped to its box, and the dots of a final Arabic yeh fall below the line.
  const descenderOverflow = Math.round(typography[variant].fontSize / 4);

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
        !!textProps.numberOfLines && {
          paddingBottom: descenderOverflow,
          marginBottom: -descenderOverflow,
        },
        style,
      ]}
    />
  );
}
