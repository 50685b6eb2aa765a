import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EditFareButton } from '@/components/fare/edit-fare-button';
import { FarePicture } from '@/components/fare/fare-picture';
import { MapView } from '@/components/handed-views';
import { WalletPrompt } from '@/components/settle/wallet-prompt';
import { LoadState } from '@/components/ui/loaded';
import { Section } from '@/components/ui/section';
import { SheetPanel } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/layout';
import type { Stretch } from '@/domain/point';
import type { Ride, Seat } from '@/domain/ride';
import { outlookFor } from '@/domain/ride-outlook';
import { canEditFare, isBeforeStart } from '@/domain/ride-rules/allowed';
import { isStanding } from '@/domain/ride-rules/joining';
import { decodeRoute } from '@/domain/route';
import { seatsLeft } from '@/domain/search/listing';
import type { Loadable } from '@/hooks/use-live';
import { useNow } from '@/hooks/use-now';
import { useUser } from '@/hooks/use-profile';
import { useMeeting } from '@/hooks/use-ride';
import { formatMoment } from '@/utils/format';

import { HostActions } from './host-actions';
import { JoinerActions } from './joiner-actions';
import { MeetingDetails } from './meeting-details';
import { RequestList } from './request-list';
import { RideBadges, StatusBadge } from './ride-badges';
import { RiderList } from './rider-list';
import { routePins } from './route-pins';
import { ShareCard } from './share-card';
import { StopList } from './stop-list';
import { StretchButton } from './stretch-button';
import { UnmarkedSeats } from './unmarked-seats';

type Props = { view: Loadable<Ride>; ride: Ride; seat: Seat | null; searched: Stretch | null };

/** The map, and over it the sheet with everything about one ride. */
export function RideDetail({ view, ride, seat, searched }: Props): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const meeting = useMeeting(ride);
  const [adjusted, setAdjusted] = useState<Stretch | null>(null);
  const isHost = user.id === ride.hostId;
  const outlook = outlookFor(ride, user, seat, adjusted ?? searched);
  const joinerStops = meeting?.joinerStops ?? (outlook ? [{ ...outlook, riderId: user.id }] : []);
  const pins = routePins(ride.stops, joinerStops);

  const actions = isHost ? (
    <HostActions ride={ride} />
  ) : (
    <JoinerActions ride={ride} seat={seat} stretch={outlook} onFareRaised={view.retry} />
  );

  return (
    <>
      <View style={styles.map}>
        <MapView
          focus={pins}
          route={decodeRoute(ride.routePolyline)}
          pins={pins}
          covered={{ top: 0, bottom: RADIUS.sheet }}
        />
      </View>
      <SheetPanel style={styles.sheet} footer={actions}>
        <LoadState of={view} />
        <Text type="title" role="heading">
          {formatMoment(t, ride.departAt, now)}
        </Text>
        <RideBadges ride={ride} seatsLeft={ride.status === 'open' ? seatsLeft(ride) : null}>
          <StatusBadge status={ride.status} />
          {seat && ride.status !== 'cancelled' && <StatusBadge status={seat.status} />}
        </RideBadges>
        {outlook && (
          <ShareCard outlook={outlook} status={seat?.status}>
            {ride.status === 'open' && !isStanding(seat) && (
              <StretchButton route={ride.stops} stretch={outlook} onChange={setAdjusted} />
            )}
          </ShareCard>
        )}
        {isHost &&
          (isBeforeStart(ride) ? <RequestList ride={ride} /> : <UnmarkedSeats ride={ride} />)}
        {meeting && <MeetingDetails ride={ride} meeting={meeting} />}
        <RiderList ride={ride} />
        <StopList ride={ride} joinerStops={joinerStops} />
        {ride.status !== 'cancelled' && (
          <Section title={t('fare.title')}>
            <FarePicture ride={outlook?.shared ?? ride} />
            {isHost && canEditFare(ride) && <EditFareButton ride={ride} />}
            {isHost && ride.cashOnly && <WalletPrompt />}
          </Section>
        )}
      </SheetPanel>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 2, marginBottom: -RADIUS.sheet },
  sheet: { flex: 5 },
});
