import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PlacePicker } from '@/components/places/place-picker';
import { Row } from '@/components/ui/boxes';
import { Chip } from '@/components/ui/chip';
import { FieldFrame } from '@/components/ui/field-frame';
import { placePin, suggestVias } from '@/domain/nearby-places';
import { withVia } from '@/domain/offer-form';
import type { Pin } from '@/domain/point';
import { MAX_VIA_STOPS } from '@/domain/ride-offer';
import { useLocale } from '@/hooks/use-locale';
import type { OfferFormHandle } from '@/hooks/use-offer-form';

/** A route is straight lines between its stops, so via stops are what bring it onto the real road, where joiners are. */
export function ViaField({ control }: Pick<OfferFormHandle, 'control'>): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const { value: vias, onChange } = useController({ control, name: 'vias' }).field;
  const [isPicking, setPicking] = useState(false);
  if (!from || !to) return null;

  const hasRoom = vias.length < MAX_VIA_STOPS;
  const suggestions = hasRoom ? suggestVias([from, ...vias, to]) : [];
  const add = (pin: Pin): void => onChange(withVia(from, vias, to, pin));

  return (
    <FieldFrame label={t('offer.via')} hint={t('offer.viaHint')}>
      <Row wraps>
        {vias.map((via, index) => (
          <Chip
            key={index}
            role="checkbox"
            icon="checkmark"
            label={via.label}
            chosen
            onPress={() => onChange(vias.filter((other) => other !== via))}
          />
        ))}
        {suggestions.map((place) => (
          <Chip
            key={place.id}
            role="checkbox"
            icon="add"
            label={place.name[locale]}
            chosen={false}
            onPress={() => add(placePin(place, locale))}
          />
        ))}
        {hasRoom && (
          <Chip icon="search" label={t('offer.otherVia')} onPress={() => setPicking(true)} />
        )}
      </Row>
      {isPicking && (
        <PlacePicker
          title={t('offer.via')}
          value={null}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
