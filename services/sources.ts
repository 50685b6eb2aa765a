import {
  collection,
  doc,
  type DocumentData,
  onSnapshot,
  query,
  type QueryConstraint,
} from 'firebase/firestore';

import { parts } from './parts';

/** Something that a screen can listen to, through `useLive`. */
export type Source<T> = {
  /** Names the data: two sources with one key give the same values. */
  key: string;
  listen: (
    onValue: (value: T, isFromServer: boolean) => void,
    onError: (error: Error) => void,
  ) => () => void;
};

const WITH_CONNECTION_CHANGES = { includeMetadataChanges: true };

export function documentSource<T>(path: string): Source<T | null> {
  return {
    key: path,
    listen: (onValue, onError) =>
      onSnapshot(
        doc(parts().firebase.db, path),
        WITH_CONNECTION_CHANGES,
        (snapshot) => onValue((snapshot.data() as T) ?? null, !snapshot.metadata.fromCache),
        onError,
      ),
  };
}

/** `name` tells this query from any other on the same collection. */
export function querySource<T>(
  path: string,
  name: string,
  constraints: QueryConstraint[],
  read: (data: DocumentData) => T = (data) => data as T,
): Source<T[]> {
  return {
    key: `${path}?${name}`,
    listen: (onValue, onError) =>
      onSnapshot(
        query(collection(parts().firebase.db, path), ...constraints),
        WITH_CONNECTION_CHANGES,
        ({ docs, metadata }) => {
          const values = docs.map((found) => read(found.data()));
          onValue(values, !metadata.fromCache);
        },
        onError,
      ),
  };
}
