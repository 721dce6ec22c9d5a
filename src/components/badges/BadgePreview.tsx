import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, radius, spacing } from '../../theme';
import { BADGE_COLORS, type BadgeLayout } from '../../utils/badges/badgeLayout';
import { LINE_HEIGHT } from '../../utils/badges/fitText';
import { isolateText } from '../../utils/bidi';
import { AppText } from '../ui';

const MAX_WIDTH = 320;
const STAGE_HEIGHT = 240;

type Box = Pick<BadgeLayout['qrCode'], 'start' | 'top' | 'width' | 'height'>;
type TextBlock = BadgeLayout['holder']['name'];
type Props = { layout: BadgeLayout };

/** Draws the layout that is printed, on paper that stays white in the dark theme. */
export default function BadgePreview({ layout }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const { size, eventName, eventDates, holder, qrCode, band } = layout;
  const isMirrored = layout.isRtl !== (useFormatters().language === 'ar');
  const maxWidth = Math.min(MAX_WIDTH, windowWidth - 4 * spacing.lg);
  const scale = Math.min(maxWidth / size.width, STAGE_HEIGHT / size.height);
  const [start, end] = isMirrored ? (['end', 'start'] as const) : (['start', 'end'] as const);

  function placeBox(box: Box): ViewStyle {
    return {
      position: 'absolute',
      justifyContent: 'center',
      [start]: box.start * scale,
      top: box.top * scale,
      width: box.width * scale,
      height: box.height * scale,
    };
  }

  function renderText(
    { text, fontSize }: TextBlock,
    color: 'text' | 'secondaryText' | 'paper',
    align: 'start' | 'end' | 'center' = start,
  ) {
    return (
      <AppText
        variant={color === 'secondaryText' ? 'body' : 'bodyStrong'}
        align={layout.isCentered ? 'center' : align}
        allowFontScaling={false}
        style={{
          color: BADGE_COLORS[color],
          fontSize: fontSize * scale,
          lineHeight: fontSize * scale * LINE_HEIGHT,
        }}
      >
        {/* A word joiner keeps "Al-Mutairi" on one line, as it is printed. */}
        {isolateText(text.replaceAll('-', '-\u2060'))}
      </AppText>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('badges.preview', { name: holder.name.text })}
      style={styles.stage}
    >
      <View style={[styles.paper, { width: size.width * scale, height: size.height * scale }]}>
        <View style={placeBox(eventName)}>{renderText(eventName, 'text')}</View>
        <View style={placeBox(eventDates)}>{renderText(eventDates, 'secondaryText', end)}</View>
        <View style={placeBox(holder)}>
          {renderText(holder.name, 'text')}
          {holder.company && renderText(holder.company, 'secondaryText')}
        </View>
        <View style={placeBox(qrCode)}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${qrCode.moduleCount} ${qrCode.moduleCount}`}
          >
            <Path d={qrCode.path} fill={BADGE_COLORS.text} />
          </Svg>
        </View>
        {band && (
          <View style={[placeBox(band), styles.band]}>{renderText(band, 'paper', 'center')}</View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: {
    height: STAGE_HEIGHT + 2 * spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  paper: { overflow: 'hidden', borderRadius: 6, backgroundColor: BADGE_COLORS.paper },
  band: { backgroundColor: BADGE_COLORS.band },
}));
