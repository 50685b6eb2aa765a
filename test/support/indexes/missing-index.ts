// Firestore's documented rules for which index a query needs. The emulator applies none of them.
// A query is { collectionGroup, queryScope, filters: [[field, operator]], orders: [[field, 'asc' | 'desc']], sums: [field] }.
// An index is as in firestore.indexes.json.

const EQUALS = ['==', 'in'];
const CONTAINS = ['array-contains', 'array-contains-any'];
const ORDER = { asc: 'ASCENDING', desc: 'DESCENDING' };
const DOCUMENT_ID = '__name__';

const AUTOMATIC_INDEXES = [
  { queryScope: 'COLLECTION', order: ORDER.asc },
  { queryScope: 'COLLECTION', order: ORDER.desc },
  { queryScope: 'COLLECTION', arrayConfig: 'CONTAINS' },
];

/** The fields that the query fixes to a value. They come first in its index, in any order. */
function fixedFields({ filters }) {
  return filters.flatMap(([fieldPath, operator]) => {
    if (CONTAINS.includes(operator)) return { fieldPath, arrayConfig: 'CONTAINS' };
    return EQUALS.includes(operator) ? { fieldPath, order: ORDER.asc } : [];
  });
}

/** The fields that end its index: those that it orders by, then other ranges by name, then those that it adds up. */
function sortedFields({ filters, orders, sums }) {
  const directions = new Map(orders.filter(([field]) => field !== DOCUMENT_ID));
  const lastDirection = orders.at(-1)?.[1] ?? 'asc';
  const ranges = filters
    .filter(([, operator]) => !EQUALS.includes(operator) && !CONTAINS.includes(operator))
    .map(([field]) => field);
  for (const field of [...ranges.sort(), ...sums]) {
    if (!directions.has(field)) directions.set(field, lastDirection);
  }
  return [...directions].map(([fieldPath, direction]) => ({ fieldPath, order: ORDER[direction] }));
}

/** A field takes its own override, else that of the nearest map around it, else the collection's. */
function settingsOf(fieldPath, overrides) {
  const own = overrides.find((override) => override.fieldPath === fieldPath);
  if (own) return own.indexes;
  if (fieldPath === '*') return AUTOMATIC_INDEXES;
  return settingsOf(fieldPath.split('.').slice(0, -1).join('.') || '*', overrides);
}

function singleFieldIndexes(fieldPath, overrides) {
  return settingsOf(fieldPath, overrides).map(({ queryScope, ...mode }) => ({
    queryScope,
    fields: [{ fieldPath, ...mode }],
  }));
}

const isSameField = (a, b) => a.fieldPath === b?.fieldPath && a.arrayConfig === b.arrayConfig;
const isSameOrder = (a, b) => a.fieldPath === b?.fieldPath && a.order === b.order;
const isAmong = (field, fields) => fields.some((other) => isSameField(field, other));

/** Whether the index is some of the fixed fields followed by exactly the sorted ones. */
function isUsable({ fields }, fixed, sorted) {
  const start = fields.length - sorted.length;
  return (
    sorted.every((field, position) => isSameOrder(field, fields[start + position])) &&
    fields.slice(0, start).every((field) => isAmong(field, fixed))
  );
}

/** The index that would serve the query, or null if Firestore can serve it by merging those that there are. */
export function missingIndex(query, { indexes, fieldOverrides }) {
  const { collectionGroup, queryScope } = query;
  const [fixed, sorted] = [fixedFields(query), sortedFields(query)];
  const fields = [...fixed, ...sorted];

  const isOfCollection = (entry) => entry.collectionGroup === collectionGroup;
  const overrides = fieldOverrides.filter(isOfCollection);
  const coveredFields = fields
    .flatMap(({ fieldPath }) => singleFieldIndexes(fieldPath, overrides))
    .concat(indexes.filter(isOfCollection))
    .filter((index) => index.queryScope === queryScope && isUsable(index, fixed, sorted))
    .flatMap((index) => index.fields);

  const isServed = fields.every((field) => isAmong(field, coveredFields));
  return isServed ? null : { collectionGroup, queryScope, fields };
}
