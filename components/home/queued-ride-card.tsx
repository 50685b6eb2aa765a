import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SideBySide } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { Timeline } from '@/components/ui/timeline';
import type { Instant } from '@/domain/time';
import { type QueuedRide, useRideQueue } from '@/hooks/use-ride-queue';
import { formatMoment } from '@/utils/format';
import { offerLink } from '@/utils/links';

export function QueuedRideCard({ entry, now }: { entry: QueuedRide; now: Instant }): ReactNode {
  const { t } = useTranslation();
  const { discard } = useRideQueue();
  const [isDiscarding, setDiscarding] = useState(false);
  const { rideId, offer, queuedAt, refusal } = entry;
  const tone = refusal ? 'bad' : 'waiting';
  const retried = refusal === 'departure_passed' ? { ...offer, departAt: null } : offer;

  return (
    <Card tone={tone}>
      <Text type="label" tone={tone}>
        {refusal ? t('home.notPosted') : t('home.waiting')} ·{' '}
        {formatMoment(t, offer.departAt ?? queuedAt, now)}
      </Text>
      <Timeline stops={[offer.pins[0], offer.pins[offer.pins.length - 1]]} />
      <Text tone="muted">{refusal ? t(`refusals.${refusal}`) : t('home.waitingHint')}</Text>
      <SideBySide>
        <Button
          kind="destructive"
          compact
          label={t('common.discard')}
          onPress={() => setDiscarding(true)}
        />
        {refusal && (
          <Button
            compact
            label={t('home.postAgain')}
            onPress={() => router.navigate(offerLink(retried, rideId))}
          />
        )}
      </SideBySide>
      {isDiscarding && (
        <ConfirmSheet
          title={t('home.discardTitle')}
          message={t('home.discardMessage')}
          confirmLabel={t('home.discardConfirm')}
          destructive
          onConfirm={() => discard(rideId)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Card>
  );
}
