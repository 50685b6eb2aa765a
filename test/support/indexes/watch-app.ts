// Sees the app's queries as it builds them. A query does not show its clauses, so the SDK's
// builders are wrapped to note their arguments. Each still does its real work.
import { checkQuery } from './check';

function watched(sdk) {
  /** What each collection, clause, sum and query was made from. */
  const notes = new WeakMap();
  const noting =
    (build, describe) =>
    (...args) => {
      const built = build(...args);
      notes.set(built, describe(args, built));
      return built;
    };

  function check(pieces) {
    const described = pieces.map((piece) => notes.get(piece) ?? {});
    const all = (kind) => described.flatMap((piece) => piece[kind] ?? []);
    const query = {
      ...described[0],
      filters: all('filters'),
      orders: all('orders'),
      sums: all('sums'),
    };
    checkQuery(query);
    return query;
  }

  return {
    ...sdk,
    collection: noting(sdk.collection, (_, { id }) => ({
      collectionGroup: id,
      queryScope: 'COLLECTION',
    })),
    collectionGroup: noting(sdk.collectionGroup, ([, id]) => ({
      collectionGroup: id,
      queryScope: 'COLLECTION_GROUP',
    })),
    where: noting(sdk.where, ([field, operator]) => ({ filters: [[field, operator]] })),
    orderBy: noting(sdk.orderBy, ([field, direction = 'asc']) => ({
      orders: [[field, direction]],
    })),
    sum: noting(sdk.sum, ([field]) => ({ sums: [field] })),
    query: noting(sdk.query, check),
    getAggregateFromServer: noting(sdk.getAggregateFromServer, ([query, sums]) =>
      check([query, ...Object.values(sums)]),
    ),
  };
}

jest.doMock('firebase/firestore', () => watched(jest.requireActual('firebase/firestore')));
