import { getCountryName, isCountryCode, searchCountries } from '../countries';

function searchCodes(query: string) {
  return searchCountries(query).map(country => country.code);
}

describe('searchCountries', () => {
  it('ignores case and accents', () => {
    expect(searchCodes('REUNION')).toEqual(['RE']);
  });

  it('matches a common alias', () => {
    expect(searchCodes('Scotland')).toEqual(['GB']);
  });

  it('lists names that start with the query before names that contain it', () => {
    expect(searchCodes('guinea')).toEqual(['GN', 'GW', 'GQ', 'PG']);
  });

  it('lists each of the 250 countries once for an empty query', () => {
    expect(searchCodes('')).toHaveLength(250);
  });
});

it('getCountryName returns the English name', () => {
  expect(getCountryName('JP')).toBe('Japan');
});

it('getCountryName returns an unknown code unchanged', () => {
  expect(getCountryName('ZZ')).toBe('ZZ');
});

it.each([
  ['GB', true],
  ['XK', true],
  ['EU', false],
])('isCountryCode(%s) is %s', (code, expectedResult) => {
  expect(isCountryCode(code)).toBe(expectedResult);
});
