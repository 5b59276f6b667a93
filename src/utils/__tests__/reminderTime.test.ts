import { getNextOccurrence } from '../reminderTime';

const EIGHT_O_CLOCK = { hour: 8, minute: 0 };

describe('getNextOccurrence', () => {
  it('returns today when the time is still ahead', () => {
    expect(getNextOccurrence(EIGHT_O_CLOCK, new Date(2027, 0, 31, 7, 59))).toEqual(
      new Date(2027, 0, 31, 8)
    );
  });

  it('returns tomorrow at the exact time, since a trigger must be in the future', () => {
    expect(getNextOccurrence(EIGHT_O_CLOCK, new Date(2027, 0, 31, 8))).toEqual(
      new Date(2027, 1, 1, 8)
    );
  });
});
