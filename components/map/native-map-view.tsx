// Only the entries import this file, as react-native-maps throws where its native module is missing.
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMap, { type EdgePadding, type LatLng, Marker, Polyline } from 'react-native-maps';

import { COLOR } from '@/constants/palette';
import { boundsAround } from '@/domain/geo';
import type { Point } from '@/domain/point';

import { FOCUS_MARGIN_M, type MapPin, type MapViewProps, PIN_LOOK } from './map-view-props';

/** For Google Maps on Android. Apple's map takes `userInterfaceStyle`. */
const NIGHT_STYLE = [
  { elementType: 'geometry', stylers: [{ color: COLOR.card }] },
  { elementType: 'labels.text.fill', stylers: [{ color: COLOR.muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: COLOR.page }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: COLOR.outline }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: COLOR.page }] },
];

/** The least height that a header and a sheet leave to the camera. */
const MIN_CLEAR_HEIGHT = 80;

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function GlowingPin({ pin }: { pin: MapPin }): ReactNode {
  const { color, size } = PIN_LOOK[pin.kind];
  return (
    <Marker coordinate={toLatLng(pin)} title={pin.label} anchor={{ x: 0.5, y: 0.5 }}>
      <View style={[styles.round, { padding: size / 2, backgroundColor: `${color}40` }]}>
        <View style={[styles.round, { width: size, height: size, backgroundColor: color }]} />
      </View>
    </Marker>
  );
}

/** Google's map throws when asked to fit a region into no room, which large text on a small phone would leave. */
function paddingWithin(height: number, { top, bottom } = { top: 0, bottom: 0 }): EdgePadding {
  const room = Math.max(0, height - MIN_CLEAR_HEIGHT);
  const scale = top + bottom > room ? room / (top + bottom) : 1;
  return { top: top * scale, bottom: bottom * scale, left: 0, right: 0 };
}

export function NativeMapView({ focus, route, pins, covered, onPress }: MapViewProps): ReactNode {
  const map = useRef<NativeMap>(null);
  const [isLoaded, setLoaded] = useState(false);
  const [height, setHeight] = useState(0);
  // Android's map throws if it is padded before it has loaded, or moved before it has a size.
  const isReady = isLoaded && height > 0;
  const padding = paddingWithin(height, covered);
  const { south, north, west, east } = boundsAround(focus, FOCUS_MARGIN_M);
  const region = useMemo(
    () => ({
      latitude: (south + north) / 2,
      longitude: (west + east) / 2,
      latitudeDelta: (north - south) * 1.1,
      longitudeDelta: (east - west) * 1.1,
    }),
    [south, north, west, east],
  );

  useEffect(() => {
    if (isReady) map.current?.animateToRegion(region);
  }, [isReady, region, padding.top, padding.bottom]);

  return (
    <NativeMap
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      mapPadding={isReady ? padding : undefined}
      customMapStyle={NIGHT_STYLE}
      userInterfaceStyle="dark"
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setLoaded(true)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {route && (
        <Polyline coordinates={route.map(toLatLng)} strokeColor={COLOR.accent} strokeWidth={4} />
      )}
      {pins.map((pin) => (
        <GlowingPin key={pin.id} pin={pin} />
      ))}
    </NativeMap>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: 999 },
});
