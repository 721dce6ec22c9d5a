import type { LiveFigures } from '../../api/checkin';

const INTERVAL_MS = 15 * 60_000;
const INTERVAL_COUNT = 9;
const WINDOW_SPAN_MS = (INTERVAL_COUNT - 1) * INTERVAL_MS;

export interface ArrivalWindow {
  intervals: { startTime: number; count: number; isCurrent: boolean }[];
  /** The `endTime` of the adjacent windows that have arrivals. Hours without any are skipped. */
  earlierEndTime: number | undefined;
  laterEndTime: number | undefined;
}

/**
 * The chart's intervals up to the one that starts at `endTime`. Without `endTime` they end now,
 * or with the last arrival when that would be out of view.
 */
export function getArrivalWindow(
  { arrivals, serverTime }: Pick<LiveFigures, 'arrivals' | 'serverTime'>,
  endTime?: number,
): ArrivalWindow {
  const counts = new Map(arrivals.map((item) => [Date.parse(item.startAt), item.arrivedCount]));
  const arrivalTimes = [...counts.keys()];
  const currentTime = Math.floor(Date.parse(serverTime) / INTERVAL_MS) * INTERVAL_MS;
  const lastTime = arrivalTimes.at(-1) ?? currentTime;
  const latestEndTime = currentTime - lastTime <= WINDOW_SPAN_MS ? currentTime : lastTime;
  const lastShownTime = endTime ?? latestEndTime;
  const firstShownTime = lastShownTime - WINDOW_SPAN_MS;
  const nextTime = arrivalTimes.find((time) => time > lastShownTime);

  return {
    intervals: Array.from({ length: INTERVAL_COUNT }, (_item, index) => {
      const startTime = firstShownTime + index * INTERVAL_MS;
      return { startTime, count: counts.get(startTime) ?? 0, isCurrent: startTime === currentTime };
    }),
    earlierEndTime: arrivalTimes.filter((time) => time < firstShownTime).at(-1),
    laterEndTime: nextTime && Math.min(nextTime + WINDOW_SPAN_MS, latestEndTime),
  };
}
