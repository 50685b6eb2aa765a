import type { DocumentSnapshot, QuerySnapshot } from 'firebase-admin/firestore';

export function dataOf<T>(snapshot: DocumentSnapshot): T | null {
  return snapshot.exists ? (snapshot.data() as T) : null;
}

export function listOf<T>(snapshot: QuerySnapshot): T[] {
  return snapshot.docs.map((doc) => doc.data() as T);
}
