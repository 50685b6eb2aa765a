import type { ReactNode } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Loaded } from './loaded';
import type { List } from '../hooks/use-list';
import { useWords } from '../hooks/use-words';

type Props<Entry> = {
  title: string;
  hint: string;
  empty: { title: string; hint: string };
  list: List<Entry>;
  layout: 'stack' | 'tiles';
  children: (entry: Entry) => ReactNode;
};

export function ListPage<Entry extends { id: string }>(props: Props<Entry>): ReactNode {
  const { title, hint, empty, list, layout, children } = props;
  const { t } = useWords();

  return (
    <div className="page">
      <div>
        <div className="spread">
          <h1>{title}</h1>
          <Button kind="link" onClick={() => list.refetch()}>
            {list.isRefetching && <span className="spinner" />}
            {t('console:shell.refresh')}
          </Button>
        </div>
        <p className="muted">{hint}</p>
      </div>
      <Loaded query={list}>
        {(entries) =>
          entries.length === 0 && !list.hasNextPage ? (
            <EmptyState {...empty} />
          ) : (
            <ul className={layout}>
              {entries.map((entry) => (
                <li key={entry.id}>{children(entry)}</li>
              ))}
            </ul>
          )
        }
      </Loaded>
      {list.hasNextPage && (
        <Button
          kind="secondary"
          busy={list.isFetchingNextPage}
          onClick={() => list.fetchNextPage()}
        >
          {t('common.showMore')}
        </Button>
      )}
    </div>
  );
}
