export const keychain = new Map<string, string>();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

function checked(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export const getItemAsync = jest.fn(async (key: string) => keychain.get(checked(key)) ?? null);
export const setItemAsync = jest.fn(
  async (key: string, value: string) => void keychain.set(checked(key), value),
);
export const deleteItemAsync = jest.fn(async (key: string) => void keychain.delete(checked(key)));
