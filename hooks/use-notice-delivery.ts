import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isWanted, type Notice } from '@/domain/notice';
import { noticesToShow } from '@/domain/notice-timing';
import { noticesAfterSource } from '@/services/notices';
import { parts } from '@/services/parts';
import { readStored, stored, updateStored } from '@/services/storage';
import { useSession } from '@/stores/session';
import { noticeLink } from '@/utils/links';
import { noticeWords } from '@/utils/notice-words';

import { useLive } from './use-live';
import { useUser } from './use-profile';

/** Makes the phone's waiting messages agree with `notices`. News is shown once; a reminder is scheduled again, in today's language. */
async function deliver(t: TFunction, userId: string, notices: Notice[]): Promise<void> {
  const { push } = parts();
  const ids = notices.map((notice) => notice.id);
  await push.withdrawAllBut(ids);

  // Kept across restarts, because to a phone whose clock is slow, old news looks new.
  const shown = stored<string[]>('account', userId, 'notices-shown', []);
  const toShow = noticesToShow(notices, await readStored(shown), Date.now());
  // Permission is first asked for when there is something to show, so the user knows why.
  if (toShow.length === 0 || !(await push.register(t('notices.channel')))) return;

  for (const notice of toShow) await push.schedule({ notice, ...noticeWords(t, notice) });
  await updateStored(shown, () => ids);
}

/** Hands new notices and waiting reminders to `Push`, and opens the ride of one that is tapped. */
export function useNoticeDelivery(): void {
  const { t } = useTranslation();
  const { id, notifications } = useUser();
  const [startedAt] = useState(Date.now);
  const notices = useLive(noticesAfterSource(id, startedAt)).data;

  // The scope makes deliveries take turns, so that a withdrawal cannot overtake its reminder.
  const { mutate } = useMutation({
    scope: { id: 'notices' },
    mutationFn: (wanted: Notice[]) => deliver(t, id, wanted),
  });
  useEffect(() => {
    if (notices) mutate(notices.filter((notice) => isWanted(notice, notifications)));
  }, [notices, notifications, t, mutate]);

  useEffect(() => {
    const { push } = parts();
    const stopListening = push.onMessage((notice) => router.navigate(noticeLink(notice)));
    return () => {
      stopListening();
      const hasSignedOut = useSession.getState().userId !== id;
      if (hasSignedOut) void push.withdrawAllBut([]);
    };
  }, [id]);
}
