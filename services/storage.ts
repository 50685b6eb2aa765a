import AsyncStorage from '@react-native-async-storage/async-storage';

export const phoneStorage = AsyncStorage;

/**
 * `account` values are cleared at sign-out. `outbox` values are things not yet delivered to the
 * server, and wait for their account to sign in again.
 */
type Shelf = 'account' | 'outbox';

/** One JSON value that the phone keeps for one account. */
export type Stored<T> = { key: string; initial: T };

export function stored<T>(shelf: Shelf, userId: string, name: string, initial: T): Stored<T> {
  return { key: `${shelf}/${userId}/${name}`, initial };
}

export async function readStored<T>({ key, initial }: Stored<T>): Promise<T> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? initial : (JSON.parse(json) as T);
}

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Updates take turns, so that two at once cannot overwrite each other. */
export function updateStored<T>(value: Stored<T>, change: (current: T) => T): Promise<T> {
  const update = async (): Promise<T> => {
    const next = change(await readStored(value));
    await AsyncStorage.setItem(value.key, JSON.stringify(next));
    return next;
  };
  const turn = lastUpdate.then(update, update);
  lastUpdate = turn;
  return turn;
}

export async function clearShelf(shelf: Shelf, userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`${shelf}/${userId}/`)));
}
