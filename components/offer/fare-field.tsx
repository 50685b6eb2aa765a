import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/ui/field-frame';
import { TextBox } from '@/components/ui/text-box';
import { estimateFare } from '@/domain/fare';
import { localDigits } from '@/domain/locale';
import { routeLengthM } from '@/domain/route';
import { useLocale } from '@/hooks/use-locale';
import type { OfferFormHandle } from '@/hooks/use-offer-form';
import { formatDistance } from '@/utils/format';

export function FareField({ control }: Pick<OfferFormHandle, 'control'>): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [from, vias, to] = useWatch({ control, name: ['from', 'vias', 'to'] });
  const { field, fieldState } = useController({ control, name: 'typedFare' });
  const { ref, value, onChange } = field;

  const distanceM = from && to ? routeLengthM([from, ...vias, to]) : null;
  const estimate = distanceM === null ? '' : localDigits(estimateFare(distanceM), locale);
  const hint =
    distanceM === null
      ? t('offer.fareHint')
      : t('offer.fareEstimate', { estimate, distance: formatDistance(t, distanceM) });

  return (
    <FieldFrame label={t('offer.fare')} hint={hint} problem={fieldState.error}>
      <TextBox
        ref={ref}
        label={t('offer.fare')}
        icon="cash"
        inputMode="numeric"
        large
        invalid={fieldState.invalid}
        value={value ?? estimate}
        onChangeText={onChange}
      />
    </FieldFrame>
  );
}
