import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MomentBox } from '@/components/time/moment-box';
import { NowOrLater } from '@/components/time/now-or-later';
import { FieldFrame } from '@/components/ui/field-frame';
import { suggestedDeparture } from '@/domain/commute';
import type { FindForm } from '@/domain/find-form';
import type { Journey } from '@/domain/search/journey';
import { HOUR_MS, type Instant } from '@/domain/time';
import { useNow } from '@/hooks/use-now';

type Props = { control: Control<FindForm, unknown, Journey> };

export function WindowField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { field, fieldState } = useController({ control, name: 'window' });
  const { value: window, onChange } = field;

  // Moving the start carries the end along, so that choosing tomorrow takes one pick and not two.
  const lengthMs = window && window.to > window.from ? window.to - window.from : HOUR_MS;
  const startAt = (from: Instant): void => onChange({ from, to: from + lengthMs });

  return (
    <>
      <FieldFrame label={t('plan.when')} hint={window ? undefined : t('find.nowHint')}>
        <NowOrLater
          isNow={!window}
          onNow={() => onChange(null)}
          onLater={() => startAt(suggestedDeparture(now))}
        />
      </FieldFrame>
      {window && (
        <>
          <FieldFrame label={t('find.from')}>
            <MomentBox
              label={t('find.from')}
              value={window.from}
              invalid={false}
              onChange={startAt}
            />
          </FieldFrame>
          <FieldFrame label={t('find.to')} problem={fieldState.error}>
            <MomentBox
              label={t('find.to')}
              value={window.to}
              invalid={fieldState.invalid}
              onChange={(to) => onChange({ ...window, to })}
            />
          </FieldFrame>
        </>
      )}
    </>
  );
}
