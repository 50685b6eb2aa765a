// Fails any test during which a query was made that a real Firestore would refuse for want of an index.
import definitions from '@/firestore.indexes.json';

import { missingIndex } from './missing-index';

const missing = new Set();

export function checkQuery(query) {
  const index = missingIndex(query, definitions);
  if (index) missing.add(JSON.stringify(index));
}

// Thrown from the query itself, the error could be caught by the code under test.
afterEach(() => {
  const wanted = [...missing].join('\n');
  missing.clear();
  if (wanted) throw new Error(`firestore.indexes.json lacks:\n${wanted}`);
});
