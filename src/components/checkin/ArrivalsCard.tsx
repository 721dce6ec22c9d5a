import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveFigures } from '../../api/checkin';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, BarChart, Card, IconButton, Row } from '../ui';
import { layoutStyles } from '../ui/layout';
import { getArrivalWindow } from './arrivalWindow';

type Props = { figures: LiveFigures; timeZone: string };

/** Arrivals per 15 minutes. `figures` must have at least one arrival. */
export default function ArrivalsCard({ figures, timeZone }: Props) {
  const { t } = useTranslation();
  const { formatDatePattern, formatDateTime, formatNumber } = useFormatters();
  const [endTime, setEndTime] = useState<number>();
  const { intervals, earlierEndTime, laterEndTime } = getArrivalWindow(figures, endTime);
  const peak = intervals.reduce((highest, item) => (item.count > highest.count ? item : highest));
  const firstTime = Math.min(...intervals.map((interval) => interval.startTime));
  const isLive = intervals.some((interval) => interval.isCurrent);
  const formatClock = (time: number) => formatDatePattern(time, 'h:mm', timeZone);

  function showLaterArrivals() {
    const isLatest = !getArrivalWindow(figures, laterEndTime).laterEndTime;
    // The latest window has no fixed end, so that it follows the clock.
    setEndTime(isLatest ? undefined : laterEndTime);
  }

  return (
    <Card>
      <Row spread wrap gap="xs">
        <AppText role="heading" variant="bodyStrong">
          {t('checkin.command_center.arrivals')}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('checkin.command_center.peak', {
            peak: peak.count,
            time: formatClock(peak.startTime),
          })}
        </AppText>
      </Row>
      <BarChart
        height={104}
        series={[t('checkin.command_center.arrivals_series')]}
        groups={intervals.map(({ startTime, count, isCurrent }) => ({
          label: formatClock(startTime),
          values: [count],
          highlighted: isCurrent,
        }))}
        formatValue={formatNumber}
      />
      {(!isLive || earlierEndTime !== undefined) && (
        <Row>
          <IconButton
            icon="chevron-left"
            label={t('checkin.command_center.earlier')}
            disabled={earlierEndTime === undefined}
            onPress={() => setEndTime(earlierEndTime)}
          />
          <AppText variant="label" color="textSecondary" align="center" style={layoutStyles.fill}>
            {formatDateTime(firstTime, timeZone)}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t('checkin.command_center.later')}
            disabled={laterEndTime === undefined}
            onPress={showLaterArrivals}
          />
        </Row>
      )}
    </Card>
  );
}
