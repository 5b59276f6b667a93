import { parseAppConfig } from '../config';

const SUPPORT_EMAIL = 'support@example.org';

it('removes the trailing slash from API_URL', () => {
  const config = parseAppConfig({ API_URL: 'https://api.example.org/', SUPPORT_EMAIL }, false);
  expect(config).toEqual({ apiUrl: 'https://api.example.org', supportEmail: SUPPORT_EMAIL });
});

it('accepts an http API_URL in a debug build', () => {
  const config = parseAppConfig({ API_URL: 'http://localhost:8000', SUPPORT_EMAIL }, true);
  expect(config.apiUrl).toBe('http://localhost:8000');
});

it('rejects an http API_URL in a release build', () => {
  const environment = { API_URL: 'http://api.example.org', SUPPORT_EMAIL };
  expect(() => parseAppConfig(environment, false)).toThrow('must use https');
});

it.each([undefined, 'api.example.org'])('names the env file when API_URL is %s', API_URL => {
  expect(() => parseAppConfig({ API_URL, SUPPORT_EMAIL }, false)).toThrow('.env.production');
});

it('rejects a missing SUPPORT_EMAIL', () => {
  expect(() => parseAppConfig({ API_URL: 'https://a.example' }, true)).toThrow('SUPPORT_EMAIL');
});
