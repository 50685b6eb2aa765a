import {
  collection,
  type DocumentData,
  getDocsFromServer,
  limit,
  query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  startAfter,
} from 'firebase/firestore';

import { parts } from './parts';

const PAGE_SIZE = 20;

export type Cursor = QueryDocumentSnapshot | null;

/** A long list that a screen reads a page at a time, through `usePaged`. */
export type Pager<T> = {
  key: string;
  /** `next` is null on the last page. */
  fetchPage: (after: Cursor) => Promise<{ items: T[]; next: Cursor }>;
};

export function queryPager<T>(
  path: string,
  name: string,
  constraints: QueryConstraint[],
  read: (data: DocumentData) => T = (data) => data as T,
): Pager<T> {
  return {
    key: `${path}?${name}`,
    async fetchPage(after) {
      const first = query(collection(parts().firebase.db, path), ...constraints, limit(PAGE_SIZE));
      const { docs } = await getDocsFromServer(after ? query(first, startAfter(after)) : first);
      return { items: docs.map((found) => read(found.data())), next: docs[PAGE_SIZE - 1] ?? null };
    },
  };
}
