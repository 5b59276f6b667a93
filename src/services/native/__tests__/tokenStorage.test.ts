import { tokenStorage } from '../tokenStorage';

const mockKeychain = new Map<string, { password: string }>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async ({ service }: { service: string }) =>
    mockKeychain.get(service) ?? false,
  resetGenericPassword: async ({ service }: { service: string }) => mockKeychain.delete(service),
  setGenericPassword: async (_name: string, password: string, { service }: { service: string }) =>
    mockKeychain.set(service, { password }),
}));

beforeEach(() => tokenStorage.setToken('token'));

it('returns the stored token', async () => {
  expect(await tokenStorage.getToken()).toBe('token');
});

it('returns null after clearToken', async () => {
  await tokenStorage.clearToken();
  expect(await tokenStorage.getToken()).toBeNull();
});
