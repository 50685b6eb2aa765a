import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeRow } from '@/components/notices/notice-row';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadState } from '@/components/ui/loaded';
import { pagedList } from '@/components/ui/paged-list';
import { ListScreen } from '@/components/ui/screen';
import { useInbox } from '@/hooks/use-notices';

export default function NoticesScreen(): ReactNode {
  const { t } = useTranslation();
  const inbox = useInbox();

  return (
    <ListScreen
      title={t('notices.title')}
      list={{
        ...pagedList(inbox),
        renderItem: ({ item }) => <NoticeRow notice={item} />,
        ListHeaderComponent: <LoadState of={inbox} />,
        ListEmptyComponent: inbox.data && (
          <EmptyState
            icon="notifications"
            title={t('notices.noneTitle')}
            hint={t('notices.noneHint')}
          />
        ),
      }}
    />
  );
}
