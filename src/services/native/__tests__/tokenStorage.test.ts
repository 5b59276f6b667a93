import { tokenStorage } from '../tokenStorage';

const mockAppData = new Map<string, string>();
const mockKeychain = new Map<string, { password: string }>();

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async (key: string) => mockAppData.get(key) ?? null,
    setItem: async (key: string, value: string) => mockAppData.set(key, value),
  }),
}));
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

it('discards a token that survived an uninstall', async () => {
  mockAppData.clear();
  expect(await tokenStorage.getToken()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
