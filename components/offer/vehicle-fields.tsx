import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VEHICLE_ICON } from '@/components/ride/vehicle-icon';
import { Column, Row } from '@/components/ui/boxes';
import { Chip } from '@/components/ui/chip';
import { FIELD_BOX, FieldFrame } from '@/components/ui/field-frame';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { VEHICLE_TYPES } from '@/domain/ride';
import { MAX_SEATS, USUAL_SEATS } from '@/domain/ride-offer';
import type { OfferFormHandle } from '@/hooks/use-offer-form';

export function VehicleFields({ control }: Pick<OfferFormHandle, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { value: vehicle, onChange: setVehicle } = useController({
    control,
    name: 'vehicleType',
  }).field;
  const { value: seats, onChange: setSeats } = useController({ control, name: 'seatsTotal' }).field;
  const usual = USUAL_SEATS[vehicle];
  const hint = seats > usual ? t('offer.crowded', { usual }) : undefined;

  return (
    <>
      <FieldFrame label={t('offer.vehicle')}>
        <Row wraps>
          {VEHICLE_TYPES.map((type) => (
            <Chip
              key={type}
              role="radio"
              icon={VEHICLE_ICON[type]}
              label={t(`vehicles.${type}`)}
              chosen={type === vehicle}
              onPress={() => {
                setVehicle(type);
                setSeats(USUAL_SEATS[type]);
              }}
            />
          ))}
        </Row>
      </FieldFrame>
      <FieldFrame label={t('offer.seats')} hint={hint}>
        <Row style={FIELD_BOX}>
          <IconButton
            icon="remove"
            label={t('offer.fewerSeats')}
            disabled={seats <= 1}
            onPress={() => setSeats(seats - 1)}
          />
          <Column fills aria-live="polite">
            <Text type="header" centred>
              {t('units.seats', { count: seats })}
            </Text>
          </Column>
          <IconButton
            icon="add"
            label={t('offer.moreSeats')}
            disabled={seats >= MAX_SEATS}
            onPress={() => setSeats(seats + 1)}
          />
        </Row>
      </FieldFrame>
    </>
  );
}
