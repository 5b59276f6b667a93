import { formatTimeAgo } from '../dates';

const NOW = new Date('2026-06-15T12:00:00');

it.each([
  ['2026-06-15T12:05:00', 'just now'],
  ['2026-06-15T11:59:01', 'just now'],
  ['2026-06-15T11:01:00', '59 min ago'],
  ['2026-06-15T11:00:00', '1 hour ago'],
  ['2026-06-14T12:01:00', '23 hours ago'],
  ['2026-06-14T12:00:00', '1 day ago'],
  ['2026-06-08T12:00:00', '8 Jun 2026'],
])('formatTimeAgo(%s) at noon on 15 June is %j', (isoTime, expectedText) => {
  expect(formatTimeAgo(isoTime, NOW)).toBe(expectedText);
});
