import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useIsClockWrong } from '@/hooks/use-is-clock-wrong';

/** A phone in the wrong zone, set by hand to look right, is hours out without its owner knowing. */
export function ClockWarning(): ReactNode {
  const { t } = useTranslation();
  if (!useIsClockWrong()) return null;
  return (
    <Banner
      tone="waiting"
      icon="time"
      title={t('home.clockTitle')}
      message={t('home.clockMessage')}
    />
  );
}
