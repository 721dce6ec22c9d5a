import { getEventDayPosition, groupEventsByDay, hasSeveralCheckInDays } from '../eventDays';

function buildSchedule(startAt: string, endAt: string) {
  return { startAt, endAt, timezone: 'Asia/Riyadh' };
}

function listMarchDays(startAt: string, endAt: string): string[] {
  return [...groupEventsByDay([buildSchedule(startAt, endAt)], '2027-03-01', '2027-03-31').keys()];
}

describe('groupEventsByDay', () => {
  it('uses the days of the time zone of the event', () => {
    expect(listMarchDays('2027-03-09T22:00:00Z', '2027-03-10T02:00:00Z')).toEqual(['2027-03-10']);
  });

  it('does not mark the next day for an event that ends at midnight', () => {
    expect(listMarchDays('2027-03-10T15:00:00Z', '2027-03-10T21:00:00Z')).toEqual(['2027-03-10']);
  });

  it('marks only the days inside the range', () => {
    expect(listMarchDays('2027-02-20T09:00:00Z', '2027-03-02T09:00:00Z')).toEqual([
      '2027-03-01',
      '2027-03-02',
    ]);
  });
});

describe('getEventDayPosition', () => {
  it('starts the second day at local midnight', () => {
    const event = buildSchedule('2027-03-10T05:00:00Z', '2027-03-12T14:00:00Z');
    const position = getEventDayPosition(event, Date.parse('2027-03-10T21:00:00Z'));
    expect(position).toEqual({ dayNumber: 2, dayCount: 3 });
  });
});

describe('hasSeveralCheckInDays', () => {
  const evening = { startAt: '2027-03-10T20:00:00+03:00', timezone: 'Asia/Riyadh' };

  it('is false for an evening that ends by 04:00', () => {
    expect(hasSeveralCheckInDays({ ...evening, endAt: '2027-03-11T04:00:00+03:00' })).toBe(false);
  });

  it('is true for an event that continues after 04:00', () => {
    expect(hasSeveralCheckInDays({ ...evening, endAt: '2027-03-11T04:30:00+03:00' })).toBe(true);
  });
});
