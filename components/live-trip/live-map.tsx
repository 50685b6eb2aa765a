import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotPickedUpButton } from '@/components/ride/not-picked-up-button';
import { UnmarkedSeats } from '@/components/ride/unmarked-seats';
import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/boxes';
import { Header, type HeaderProps } from '@/components/ui/header';
import { SheetPanel } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { COLOR } from '@/constants/palette';
import type { Ride } from '@/domain/ride';
import { isUnmarked } from '@/domain/ride-rules/allowed';
import { vehicleText } from '@/domain/trip-text';
import { useUser } from '@/hooks/use-profile';
import { useMeeting } from '@/hooks/use-ride';
import { formatName } from '@/utils/format';

import { TripActions } from './trip-actions';
import { TripPosition } from './trip-position';

function HostLine({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const { id } = useUser();
  const meeting = useMeeting(ride);
  const isWaiting = ride.joiners.some(
    (joiner) => joiner.riderId === id && isUnmarked(ride, joiner),
  );
  return (
    <>
      <Row gap="wide" accessible>
        <Avatar name={ride.host.name} />
        <Column gap="none" fills>
          <Text type="strong">{formatName(t, ride.host.name)}</Text>
          <Text tone="muted">{vehicleText(t, ride.vehicleType, meeting?.plate)}</Text>
          {isWaiting && meeting?.note ? <Text>{meeting.note}</Text> : null}
        </Column>
      </Row>
      {isWaiting && <NotPickedUpButton rideId={ride.id} riderId={id} />}
    </>
  );
}

export function LiveMap({ ride, ...header }: HeaderProps & { ride: Ride }): ReactNode {
  const isHost = ride.hostId === useUser().id;
  const [panelHeight, setPanelHeight] = useState(0);

  return (
    <View style={styles.page}>
      <TripPosition ride={ride} header={<Header {...header} />} panelHeight={panelHeight} />
      <View
        style={styles.panel}
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
      >
        <SheetPanel footer={<TripActions ride={ride} />}>
          {isHost ? <UnmarkedSeats ride={ride} /> : <HostLine ride={ride} />}
        </SheetPanel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'space-between', backgroundColor: COLOR.page },
  panel: { maxHeight: '55%', flexShrink: 1 },
});
