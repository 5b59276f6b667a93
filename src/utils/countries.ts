// English names from the Unicode CLDR, sorted by name. Hermes has no Intl.DisplayNames.
import countryNames from '@/assets/countryNames.json';
import { normalizeSearchText } from './text';

export interface Country {
  code: string;
  name: string;
}

const namesByCode: Record<string, string> = countryNames;
const countries: Country[] = Object.entries(namesByCode).map(([code, name]) => ({ code, name }));

const CODES_BY_ALIAS: Record<string, string> = {
  america: 'US',
  usa: 'US',
  uk: 'GB',
  'great britain': 'GB',
  britain: 'GB',
  england: 'GB',
  scotland: 'GB',
  wales: 'GB',
  'northern ireland': 'GB',
  holland: 'NL',
  turkey: 'TR',
  'czech republic': 'CZ',
  'ivory coast': 'CI',
  uae: 'AE',
};

export function isCountryCode(code: string): boolean {
  return code in namesByCode;
}

export function getCountryName(code: string): string {
  return namesByCode[code] ?? code;
}

/** Matches names and common aliases. Names that start with `query` come first. */
export function searchCountries(query: string): Country[] {
  const term = normalizeSearchText(query);
  const aliasCodes = Object.entries(CODES_BY_ALIAS)
    .filter(([alias]) => alias.startsWith(term))
    .map(([, code]) => code);
  const prefixMatches = countries.filter(({ name }) => normalizeSearchText(name).startsWith(term));
  const otherMatches = countries.filter(
    ({ code, name }) => normalizeSearchText(name).includes(term) || aliasCodes.includes(code)
  );
  return [...new Set([...prefixMatches, ...otherMatches])];
}
