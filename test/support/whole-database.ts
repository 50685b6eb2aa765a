import { db } from '@/dev/functions/dev-server';

/** Walks down from `parent`, through deleted documents too, as those can leave subcollections behind. */
async function referencesUnder(parent) {
  const collections = await parent.listCollections();
  const children = (await Promise.all(collections.map((each) => each.listDocuments()))).flat();
  return [...children, ...(await Promise.all(children.map(referencesUnder))).flat()];
}

/** Every document by its path, without the collections of the dev stand-ins. */
export async function wholeDatabase() {
  const references = (await referencesUnder(db)).filter(({ path }) => !path.startsWith('dev'));
  const snapshots = references.length > 0 ? await db.getAll(...references) : [];
  return Object.fromEntries(
    snapshots
      .filter(({ exists }) => exists)
      .map((snapshot) => [snapshot.ref.path, snapshot.data()]),
  );
}

export async function storeDocuments(documents) {
  const batch = db.batch();
  for (const [path, data] of Object.entries(documents)) batch.set(db.doc(path), data);
  await batch.commit();
}

export async function stored(path) {
  return (await db.doc(path).get()).data();
}
