import { getArrivalWindow } from '../arrivalWindow';

const toIsoTime = (time: string) => `2027-01-11T${time}:00+00:00`;

function buildFigures(serverTime: string, counts: Record<string, number>) {
  const arrivals = Object.entries(counts).map(([time, arrivedCount]) => ({
    startAt: toIsoTime(time),
    arrivedCount,
  }));
  return { serverTime: toIsoTime(serverTime), arrivals };
}

it('ends with the current interval, and fills intervals without arrivals with zero', () => {
  const { intervals } = getArrivalWindow(buildFigures('09:40', { '08:45': 7, '09:15': 2 }));

  expect(intervals.map((interval) => interval.count)).toEqual([0, 0, 0, 0, 0, 7, 0, 2, 0]);
  expect(intervals.at(-1)?.isCurrent).toBe(true);
});

it('ends with the last arrival once that is more than two hours ago', () => {
  const { intervals } = getArrivalWindow(buildFigures('18:00', { '09:15': 2 }));

  expect(intervals.at(-1)).toMatchObject({ count: 2, isCurrent: false });
});

it('skips the hours without arrivals when paging back', () => {
  const figures = buildFigures('18:00', { '09:15': 2, '18:00': 1 });

  const earlier = getArrivalWindow(figures, getArrivalWindow(figures).earlierEndTime);

  expect(earlier.intervals.at(-1)?.count).toBe(2);
  expect(earlier.laterEndTime).toBe(Date.parse(toIsoTime('18:00')));
});
