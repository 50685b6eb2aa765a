import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MomentBox } from '@/components/time/moment-box';
import { NowOrLater } from '@/components/time/now-or-later';
import { Column } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { FieldFrame } from '@/components/ui/field-frame';
import { suggestedDeparture } from '@/domain/commute';
import { whyNotDepartAt } from '@/domain/schedule';
import { useNow } from '@/hooks/use-now';
import type { OfferFormHandle } from '@/hooks/use-offer-form';
import { useUser } from '@/hooks/use-profile';

import { RepeatField } from './repeat-field';

export function DepartureField({ control }: Pick<OfferFormHandle, 'control'>): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const { field } = useController({ control, name: 'departAt', rules: { deps: 'weekdays' } });
  const { value: departAt, onChange } = field;
  // Asked here as well as on posting, so that it shows as the time is picked and goes on subscribing.
  const reason = departAt === null ? null : whyNotDepartAt(departAt, user, now);

  return (
    <>
      <FieldFrame label={t('plan.when')} problem={reason ? { message: reason } : undefined}>
        <Column>
          <NowOrLater
            isNow={departAt === null}
            onNow={() => onChange(null)}
            onLater={() => onChange(suggestedDeparture(now))}
          />
          {departAt !== null && (
            <MomentBox
              label={t('offer.departure')}
              value={departAt}
              invalid={reason !== null}
              onChange={onChange}
            />
          )}
        </Column>
      </FieldFrame>
      {reason === 'beyond_free_limit' && (
        <Button
          kind="secondary"
          compact
          label={t('offer.seeSubscription')}
          onPress={() => router.navigate('/subscription')}
        />
      )}
      {departAt !== null && <RepeatField control={control} />}
    </>
  );
}
