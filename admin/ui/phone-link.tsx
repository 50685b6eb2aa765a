import type { ReactNode } from 'react';

import { toLocalPhone } from '@/domain/phone';

import { useWords } from '../hooks/use-words';

/** In ASCII digits in both languages, as operators paste numbers into diallers. */
export function PhoneLink({ phone }: { phone: string }): ReactNode {
  const { t } = useWords();
  const dialled = toLocalPhone(phone);
  return (
    <a href={`tel:${phone}`} aria-label={t('console:shell.call', { phone: dialled })}>
      {dialled}
    </a>
  );
}
