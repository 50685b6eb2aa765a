import { db } from '@/dev/functions/dev-server';

/** Every document of a collection, as the server holds it. */
export async function storedIn(path) {
  return (await db.collection(path).get()).docs.map((found) => found.data());
}
