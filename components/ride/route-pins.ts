import type { MapPin } from '@/components/map/map-view-props';
import type { Pin, Stretch } from '@/domain/point';

/** The host's stops, and the places where joiners get on and off. */
export function routePins(stops: Pin[], stretches: Stretch[]): MapPin[] {
  const kindOf = (index: number): MapPin['kind'] => {
    if (index === 0) return 'start';
    if (index < stops.length - 1) return 'via';
    return index === stops.length - 1 ? 'end' : 'joiner';
  };
  return [...stops, ...stretches.flatMap(({ pickup, drop }) => [pickup, drop])].map(
    ({ lat, lng, label }, index) => ({ lat, lng, label, id: `stop-${index}`, kind: kindOf(index) }),
  );
}
