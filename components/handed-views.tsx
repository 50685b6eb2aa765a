import { type ComponentType, createContext, type ReactNode, use } from 'react';

import type { MapViewProps } from './map/map-view-props';
import type { TimePickerProps } from './time/time-picker-props';

/** The views that an entry point hands in, because each needs a native module or a vendor. */
export type Views = {
  MapView: ComponentType<MapViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
  AdSlot: ComponentType;
};

export const ViewsContext = createContext<Views | null>(null);

function useViews(): Views {
  const views = use(ViewsContext);
  if (!views) throw new Error('No entry point has handed the views in.');
  return views;
}

export function MapView(props: MapViewProps): ReactNode {
  const views = useViews();
  return <views.MapView {...props} />;
}

export function TimePicker(props: TimePickerProps): ReactNode {
  const views = useViews();
  return <views.TimePicker {...props} />;
}

export function AdSlot(): ReactNode {
  const views = useViews();
  return <views.AdSlot />;
}
