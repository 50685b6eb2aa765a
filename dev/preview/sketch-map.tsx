import { FOCUS_MARGIN_M, type MapViewProps, PIN_LOOK } from '@/components/map/map-view-props';
import { COLOR } from '@/constants/palette';
import { BANGLA_FONT } from '@/constants/typography';
import { fitToFrame, type Frame } from '@/domain/flat-map';
import { PLACES } from '@/domain/place-list';
import type { Place } from '@/domain/places';
import { useLocale } from '@/hooks/use-locale';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';

import { SKETCH_ROADS } from './sketch-roads';

const LABEL_ROOM = { width: 110, height: 44 };

function placesToLabel(frame: Frame, width: number, height: number): Place[] {
  const labelled: Place[] = [];
  for (const place of PLACES) {
    const { x, y } = frame.toXy(place);
    const isCrowded = labelled
      .map(frame.toXy)
      .some(
        (at) => Math.abs(at.x - x) < LABEL_ROOM.width && Math.abs(at.y - y) < LABEL_ROOM.height,
      );
    if (x > 0 && x < width && y > 0 && y < height && !isCrowded) labelled.push(place);
  }
  return labelled;
}

/** Stands in for the phone's map: the route and pins over a web of known places. */
export function SketchMap({ focus, route = [], pins, covered, onPress }: MapViewProps): ReactNode {
  const locale = useLocale();
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const { top = 0, bottom = 0 } = covered ?? {};
  const frame = fitToFrame(focus, FOCUS_MARGIN_M, {
    top,
    width,
    height: Math.max(1, height - top - bottom),
  });

  return (
    <View
      aria-hidden
      style={styles.ground}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
      onPointerUp={({ nativeEvent }) =>
        onPress?.(frame.toPoint(nativeEvent.offsetX, nativeEvent.offsetY))
      }
    >
      <Svg width={width} height={height}>
        <G stroke={COLOR.raised} strokeWidth={5} strokeLinecap="round">
          {SKETCH_ROADS.map((ends, index) => {
            const [from, to] = ends.map(frame.toXy);
            return <Line key={index} x1={from.x} y1={from.y} x2={to.x} y2={to.y} />;
          })}
        </G>
        <G fill={COLOR.muted} opacity={0.6} fontFamily={BANGLA_FONT[400]} fontSize={11}>
          {placesToLabel(frame, width, height).map((place) => (
            <Text key={place.id} {...frame.toXy(place)} dy={-16} textAnchor="middle">
              {place.name[locale]}
            </Text>
          ))}
        </G>
        <Polyline
          points={route.map(frame.toXy).flatMap(({ x, y }) => [x, y])}
          fill="none"
          stroke={COLOR.accent}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        {pins.map((pin) => {
          const { color, size } = PIN_LOOK[pin.kind];
          const { x, y } = frame.toXy(pin);
          return (
            <G key={pin.id} fill={color}>
              <Circle cx={x} cy={y} r={size} opacity={0.25} />
              <Circle cx={x} cy={y} r={size / 2} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: COLOR.card },
});
