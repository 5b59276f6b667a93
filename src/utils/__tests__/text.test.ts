import { countCodePoints, formatCount, getInitials, normalizeSearchText } from '../text';

it.each([
  ['cloud', 5],
  ['  cloud \n', 5],
  ['🌈🌈', 2],
])('countCodePoints(%j) is %i', (text, expectedCount) => {
  expect(countCodePoints(text)).toBe(expectedCount);
});

it('normalizeSearchText removes case, accents and outer spaces', () => {
  expect(normalizeSearchText(' Côte d’Ivoire ')).toBe('cote d’ivoire');
});

it.each([
  [0, '0 stars'],
  [1, '1 star'],
  [1200, '1,200 stars'],
])('formatCount(%i) is %j', (count, expectedText) => {
  expect(formatCount(count, 'star')).toBe(expectedText);
});

it.each([
  ['ada', 'A'],
  ['Ada  King Lovelace', 'AK'],
  ['🌈 Élodie', '🌈É'],
])('getInitials(%j) is %j', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
