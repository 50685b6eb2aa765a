import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Notice } from '@/domain/notice';
import { isDue } from '@/domain/notice-timing';
import type { Instant } from '@/domain/time';
import {
  earliestUnreadSource,
  markNoticesRead,
  noticePager,
  noticesAfterSource,
} from '@/services/notices';

import { useLive } from './use-live';
import { useNow } from './use-now';
import { type Paged, usePaged } from './use-paged';
import { useUser } from './use-profile';

export function useHasUnreadNotices(): boolean {
  const user = useUser();
  const now = useNow();
  return useLive(earliestUnreadSource(user.id)).data?.some((notice) => isDue(notice, now)) ?? false;
}

/** The inbox, newest first. Opening it marks everything in it read. */
export function useInbox(): Paged<Notice> {
  const user = useUser();
  const now = useNow();
  const [openedAt] = useState(Date.now);
  const earlier = usePaged(noticePager(user.id, openedAt));
  const later = useLive(noticesAfterSource(user.id, openedAt)).data ?? [];
  const notices = earlier.data && [...later.filter((one) => isDue(one, now)), ...earlier.data];

  const newestAt = notices?.[0]?.dueAt;
  const { mutate: markRead } = useMutation({
    mutationFn: (until: Instant) => markNoticesRead(user.id, until),
  });
  useEffect(() => {
    if (newestAt !== undefined) markRead(newestAt);
  }, [newestAt, markRead]);

  return { ...earlier, data: notices };
}
