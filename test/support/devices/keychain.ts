const mockKeychain = new Map();

export const keychain = mockKeychain;

jest.mock('expo-secure-store', () => ({
  async setItemAsync(key, value) {
    // With no phone under it, the library only checks the key and the value.
    await jest.requireActual('expo-secure-store').setItemAsync(key, value);
    mockKeychain.set(key, value);
  },
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

beforeEach(() => keychain.clear());
