import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Timeline, type TimelineStop } from '@/components/ui/timeline';
import type { Meeting, Ride, Stop } from '@/domain/ride';
import { useUser } from '@/hooks/use-profile';
import { formatDistance, formatMemberName } from '@/utils/format';

type Props = { ride: Ride; joinerStops: Meeting['joinerStops'] };

export function StopList({ ride, joinerStops }: Props): ReactNode {
  const { t } = useTranslation();
  const user = useUser();

  const events = joinerStops.flatMap(({ riderId, pickup, drop }) => {
    const name = formatMemberName(t, ride, riderId);
    const isMine = riderId === user.id;
    return [
      { ...pickup, words: isMine ? t('ride.yourPickup') : t('ride.pickupOf', { name }) },
      { ...drop, words: isMine ? t('ride.yourDrop') : t('ride.dropOf', { name }) },
    ];
  });

  // Several things can happen at one place, which is then listed once.
  const isAt = (place: Stop) => (other: Stop) =>
    other.label === place.label && other.offsetM === place.offsetM;
  const stops = [...ride.stops, ...events]
    .filter((stop, index, all) => all.findIndex(isAt(stop)) === index)
    .sort((a, b) => a.offsetM - b.offsetM)
    .map((stop): TimelineStop => {
      const here = events.filter(isAt(stop)).map((event) => event.words);
      const distance = stop.offsetM === 0 ? t('ride.routeStart') : formatDistance(t, stop.offsetM);
      const tone = here.length > 0 ? 'waiting' : 'accent';
      return { label: stop.label, detail: [distance, ...here].join(' · '), tone };
    });

  return (
    <Section title={t('ride.stops')}>
      <Card>
        <Timeline stops={stops} />
      </Card>
    </Section>
  );
}
