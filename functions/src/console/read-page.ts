import type { Cursor, ListPage } from '@/domain/calls/console';
import {
  FieldPath,
  type OrderByDirection,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

type List = {
  /** All of one group comes before any of the next. */
  groups: Query[];
  timeField: string;
  direction: OrderByDirection;
  pageSize: number;
};

export async function readPage<Entry>(
  { groups, timeField, direction, pageSize }: List,
  after: Cursor | null,
): Promise<ListPage<Entry>> {
  // One entry more than a page shows whether another page follows.
  const wanted = pageSize + 1;
  const found: { group: number; doc: QueryDocumentSnapshot }[] = [];

  for (let group = after?.group ?? 0; group < groups.length && found.length < wanted; group++) {
    const ordered = groups[group]
      .orderBy(timeField, direction)
      .orderBy(FieldPath.documentId(), direction);
    const unread = group === after?.group ? ordered.startAfter(after.at, after.id) : ordered;
    const { docs } = await unread.limit(wanted - found.length).get();
    found.push(...docs.map((doc) => ({ group, doc })));
  }

  const entries = found.slice(0, pageSize).map(({ doc }) => doc.data() as Entry);
  if (found.length < wanted) return { entries, next: null };
  const { group, doc } = found[pageSize - 1];
  return { entries, next: { group, at: doc.get(timeField), id: doc.id } };
}
