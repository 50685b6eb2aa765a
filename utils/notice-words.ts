import type { TFunction } from 'i18next';

import type { Notice } from '@/domain/notice';

export function noticeWords(t: TFunction, notice: Notice): { title: string; body: string } {
  const { kind, amount, ride } = notice;
  return {
    title: t(`notices.kinds.${kind}`, { amount }),
    body: ride ? t('notices.aboutRide', { at: ride.departAt }) : t('notices.aboutAccount'),
  };
}
