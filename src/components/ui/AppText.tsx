import { Text, type TextProps } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { typography, useTheme, type ColorName, type TextVariant } from '../../theme';
import { getTextDirection } from '../../utils/bidi';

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
  // A name in the other script would otherwise be truncated at its beginning.
  const { numberOfLines, children } = textProps;
  const truncatedDirection =
    numberOfLines && typeof children === 'string' ? getTextDirection(children) : null;
  // Truncated text is clipped to its box, and the dots of a final Arabic yeh fall below the line.
  const descenderOverflow = Math.round(typography[variant].fontSize / 4);

  return (
    <Text
      maxFontSizeMultiplier={2}
      // Unlike View, Text does not pass `aria-live` to Android.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      {...textProps}
      style={[
        typography[variant],
        {
          color: colors[color],
          textAlign: alignments[align],
          writingDirection: truncatedDirection ?? (isRtl ? 'rtl' : 'ltr'),
        },
        !!numberOfLines && {
          paddingBottom: descenderOverflow,
          marginBottom: -descenderOverflow,
        },
        style,
      ]}
    />
  );
}
