// Sees the server's queries as it sends them, each as a `StructuredQuery` of Firestore's API.
import { db } from '@/dev/functions/dev-server';

import { checkQuery } from './check';

/** The stand-ins' collections exist only in the emulator. */
const STAND_IN = /^dev[A-Z]/;

/** Every other operator is a range. */
const OPERATORS = {
  EQUAL: '==',
  IS_NULL: '==',
  IN: 'in',
  ARRAY_CONTAINS: 'array-contains',
  ARRAY_CONTAINS_ANY: 'array-contains-any',
};

function filtersIn({ compositeFilter, fieldFilter, unaryFilter }) {
  if (compositeFilter) return compositeFilter.filters.flatMap(filtersIn);
  const { field, op } = fieldFilter ?? unaryFilter;
  return [[field.fieldPath, OPERATORS[op] ?? op]];
}

function checkRequest({ structuredQuery, aggregations = [] }) {
  if (!structuredQuery) return;
  const { from, where, orderBy = [] } = structuredQuery;
  const [{ collectionId, allDescendants }] = from;
  if (STAND_IN.test(collectionId)) return;
  checkQuery({
    collectionGroup: collectionId,
    queryScope: allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
    filters: where ? filtersIn(where) : [],
    orders: orderBy.map(({ field, direction }) => [
      field.fieldPath,
      direction === 'DESCENDING' ? 'desc' : 'asc',
    ]),
    sums: aggregations.flatMap(({ sum, avg }) => (sum ?? avg)?.field.fieldPath ?? []),
  });
}

db.settings({
  'grpc.callInvocationTransformer': (rpc) => {
    if (rpc.argument) checkRequest(rpc.argument.structuredAggregationQuery ?? rpc.argument);
    return rpc;
  },
});
