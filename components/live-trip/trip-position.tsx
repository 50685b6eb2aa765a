import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MapView } from '@/components/handed-views';
import type { MapPin } from '@/components/map/map-view-props';
import { Column } from '@/components/ui/boxes';
import { Glass } from '@/components/ui/glass';
import { SPACE } from '@/constants/layout';
import type { Point } from '@/domain/point';
import type { Ride } from '@/domain/ride';
import { nextStop, pendingJoinerStops, vehicleFix } from '@/domain/trip-progress';
import { usePings } from '@/hooks/use-live-trip';
import { useMeeting } from '@/hooks/use-ride';

import { NextStopLine, PositionAge } from './trip-status';

function pinsOf(kind: MapPin['kind'], points: Point[]): MapPin[] {
  return points.map((point, index) => ({ ...point, kind, id: `${kind}-${index}` }));
}

type Props = { ride: Ride; header: ReactNode; panelHeight: number };

/** The map and the next stop. Pings are listened to here, so that nothing else redraws on one. */
export function TripPosition({ ride, header, panelHeight }: Props): ReactNode {
  const pings = usePings(ride.id);
  const joinerStops = pendingJoinerStops(ride, useMeeting(ride)?.joinerStops ?? []);
  const [headerHeight, setHeaderHeight] = useState(0);

  const { stops } = ride;
  const vehicle = vehicleFix(ride, pings.all);
  const pins = [
    ...pinsOf('start', stops.slice(0, 1)),
    ...pinsOf('via', stops.slice(1, -1)),
    ...pinsOf('end', stops.slice(-1)),
    ...pinsOf('joiner', joinerStops),
    ...pinsOf('position', vehicle ? [vehicle] : []),
  ];

  return (
    <>
      <MapView
        focus={pins}
        route={stops}
        pins={pins}
        covered={{ top: headerHeight, bottom: panelHeight }}
      />
      <Glass
        style={styles.glass}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        {header}
        <Column gap="tight" style={styles.status}>
          {vehicle && <NextStopLine {...nextStop(stops, joinerStops, vehicle)} />}
          <PositionAge vehicle={vehicle} own={pings.delivered} />
        </Column>
      </Glass>
    </>
  );
}

const styles = StyleSheet.create({
  glass: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  status: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
});
