import type { ReactNode } from 'react';

import type { NumberRecord, RiderAccount } from '@/domain/console';

import { GenderChoice } from './gender-choice';
import { useWords } from '../hooks/use-words';
import { Badge } from '../ui/badge';
import { PhoneLink } from '../ui/phone-link';
import { SuspensionButton } from '../ui/suspension-button';

const VERIFICATION_TONE = { pending: 'waiting', verified: 'good', rejected: 'bad' } as const;

function AccountBadges({ account }: { account: RiderAccount }): ReactNode {
  const { t } = useWords();
  const { verification, ratingCount: count } = account;
  const average = Math.round(account.ratingAvg * 10) / 10;
  return (
    <>
      <Badge tone={VERIFICATION_TONE[verification]}>
        {t(`console:riders.verification.${verification}`)}
      </Badge>
      <Badge tone="muted">
        {count > 0 ? t('console:riders.rating', { average, count }) : t('console:riders.noRatings')}
      </Badge>
    </>
  );
}

export function RiderCard({ record }: { record: NumberRecord }): ReactNode {
  const { t } = useWords();
  const { phone, isSuspended, account } = record;
  const name = account?.name || t('console:shell.unnamed');
  const title = account ? name : t('console:riders.noAccount');

  return (
    <article className="card stack" aria-label={title}>
      <div>
        <div className="spread">
          <h2>{title}</h2>
          <PhoneLink phone={phone} />
        </div>
        <div className="row">
          {isSuspended && <Badge tone="bad">{t('console:suspension.suspended')}</Badge>}
          {account && <AccountBadges account={account} />}
        </div>
      </div>
      {account && <GenderChoice account={account} />}
      {(account || isSuspended) && (
        <div className="actions">
          <SuspensionButton phone={phone} name={account?.name} isSuspended={isSuspended} />
        </div>
      )}
    </article>
  );
}
