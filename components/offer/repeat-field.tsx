import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/boxes';
import { Chip } from '@/components/ui/chip';
import { FieldFrame } from '@/components/ui/field-frame';
import { SwitchRow } from '@/components/ui/list-row';
import { latestDeparture, WORKING_WEEKDAYS } from '@/domain/schedule';
import { useNow } from '@/hooks/use-now';
import type { OfferFormHandle } from '@/hooks/use-offer-form';
import { useUser } from '@/hooks/use-profile';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

export function RepeatField({ control }: Pick<OfferFormHandle, 'control'>): ReactNode {
  const { t } = useTranslation();
  const until = latestDeparture(useUser(), useNow());
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const { value: chosen, onChange } = field;

  return (
    <>
      <SwitchRow
        icon="repeat"
        title={t('offer.repeat')}
        value={chosen !== null}
        onChange={(repeats) => onChange(repeats ? WORKING_WEEKDAYS : null)}
      />
      {chosen && (
        <FieldFrame
          label={t('offer.days')}
          hint={t('offer.repeatHint', { until })}
          problem={fieldState.error}
        >
          <Row wraps>
            {WEEKDAYS.map((name, day) => (
              <Chip
                key={name}
                role="checkbox"
                label={t(`offer.weekdays.${name}`)}
                chosen={chosen.includes(day)}
                onPress={() =>
                  onChange(
                    chosen.includes(day)
                      ? chosen.filter((other) => other !== day)
                      : [...chosen, day],
                  )
                }
              />
            ))}
          </Row>
        </FieldFrame>
      )}
    </>
  );
}
