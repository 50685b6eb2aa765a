import { missingIndex } from '../missing-index';

const RIDES = { collectionGroup: 'rides', queryScope: 'COLLECTION' };

const up = (fieldPath) => ({ fieldPath, order: 'ASCENDING' });
const down = (fieldPath) => ({ fieldPath, order: 'DESCENDING' });
const anIndex = (...fields) => ({ ...RIDES, fields });
const anOverride = (fieldPath, ...indexes) => ({ collectionGroup: 'rides', fieldPath, indexes });

const IS_OPEN = ['status', '=='];
const IS_HERS = ['hostId', 'in'];
const NEWEST_OPEN = { filters: [IS_OPEN], orders: [['departAt', 'desc']] };

function lacks(query, definitions) {
  return missingIndex(
    { ...RIDES, filters: [], orders: [], sums: [], ...query },
    { indexes: [], fieldOverrides: [], ...definitions },
  );
}

test('equalities alone need no composite index', () => {
  expect(lacks({ filters: [IS_OPEN, IS_HERS] })).toBeNull();
});

test('a range, an order and a sum on one field need no composite index', () => {
  expect(
    lacks({ filters: [['fare', '>']], orders: [['fare', 'desc']], sums: ['fare'] }),
  ).toBeNull();
});

test('an equality with an order needs a composite index', () => {
  expect(lacks(NEWEST_OPEN)).toEqual(anIndex(up('status'), down('departAt')));
});

test('the index that is asked for serves the query', () => {
  expect(lacks(NEWEST_OPEN, { indexes: [lacks(NEWEST_OPEN)] })).toBeNull();
});

test.each([
  ['runs the other way', anIndex(up('status'), up('departAt'))],
  ['has the order first', anIndex(down('departAt'), up('status'))],
  ['has a further field', anIndex(up('hostId'), up('status'), down('departAt'))],
  ['is of another collection', { ...lacks(NEWEST_OPEN), collectionGroup: 'seats' }],
])('an index that %s does not serve it', (_, index) => {
  expect(lacks(NEWEST_OPEN, { indexes: [index] })).not.toBeNull();
});

test('ranges on two fields need a composite index in the order of their names', () => {
  const filters = ['lng', 'lat'].map((field) => [field, '>=']);

  expect(lacks({ filters })).toEqual(anIndex(up('lat'), up('lng')));
});

test('a sum of one field under a filter on another needs a composite index', () => {
  expect(lacks({ filters: [IS_OPEN], sums: ['fare'] })).toEqual(anIndex(up('status'), up('fare')));
});

test('a collection group has no automatic indexes', () => {
  expect(lacks({ queryScope: 'COLLECTION_GROUP', filters: [IS_OPEN] })).not.toBeNull();
});

test('an override gives a collection group its index', () => {
  const queryScope = 'COLLECTION_GROUP';
  const fieldOverrides = [anOverride('status', { queryScope, order: 'ASCENDING' })];

  expect(lacks({ queryScope, filters: [IS_OPEN] }, { fieldOverrides })).toBeNull();
});

test.each(['host.name', 'host', '*'])('exempting %s leaves host.name with no index', (path) => {
  const fieldOverrides = [anOverride(path)];

  expect(lacks({ filters: [['host.name', '==']] }, { fieldOverrides })).not.toBeNull();
});
