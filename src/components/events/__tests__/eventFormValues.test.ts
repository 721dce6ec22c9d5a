import { getEndForStart, moveToTimeZone } from '../eventFormValues';

const START_AT = '2027-03-10T06:00:00.000Z';

describe('getEndForStart', () => {
  it('proposes four hours when there is no end yet', () => {
    expect(getEndForStart(START_AT, { startAt: '', endAt: '' })).toBe('2027-03-10T10:00:00.000Z');
  });

  it('keeps the duration when the start moves', () => {
    const previous = { startAt: '2027-03-01T06:00:00Z', endAt: '2027-03-02T14:00:00Z' };
    expect(getEndForStart(START_AT, previous)).toBe('2027-03-11T14:00:00.000Z');
  });

  it('keeps an end that was chosen before the start', () => {
    const endAt = '2027-03-12T14:00:00.000Z';
    expect(getEndForStart(START_AT, { startAt: '', endAt })).toBe(endAt);
  });
});

describe('moveToTimeZone', () => {
  it('keeps the wall-clock time', () => {
    expect(moveToTimeZone(START_AT, 'Asia/Riyadh', 'Europe/London')).toBe(
      '2027-03-10T09:00:00.000Z',
    );
  });
});
