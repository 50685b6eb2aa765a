import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { Tone } from '@/constants/palette';
import type { Notice, NoticeKind } from '@/domain/notice';
import { noticeLink } from '@/utils/links';
import { noticeWords } from '@/utils/notice-words';

const LOOK: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  seat_requested: { icon: 'person-add', tone: 'waiting' },
  seat_accepted: { icon: 'checkmark-circle', tone: 'good' },
  seat_declined: { icon: 'close-circle', tone: 'muted' },
  seat_withdrawn: { icon: 'person-remove', tone: 'muted' },
  fare_raised: { icon: 'trending-up', tone: 'waiting' },
  share_changed: { icon: 'pie-chart', tone: 'info' },
  ride_started: { icon: 'navigate', tone: 'good' },
  ride_cancelled: { icon: 'close-circle', tone: 'bad' },
  share_paid: { icon: 'cash', tone: 'info' },
  payment_not_received: { icon: 'cash', tone: 'bad' },
  ride_appeared: { icon: 'sparkles', tone: 'accent' },
  reminder: { icon: 'alarm', tone: 'accent' },
  selfie_verified: { icon: 'shield-checkmark', tone: 'good' },
  selfie_rejected: { icon: 'camera', tone: 'bad' },
};

export function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const { title, body } = noticeWords(t, notice);
  return (
    <ListRow
      {...LOOK[notice.kind]}
      title={title}
      detail={body}
      trailing={notice.isRead ? undefined : <Badge tone="waiting" label={t('notices.new')} />}
      onPress={() => router.navigate(noticeLink(notice))}
    />
  );
}
