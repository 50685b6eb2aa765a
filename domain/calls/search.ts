import { z } from 'zod';

import type { Ride } from '../ride';
import { defineCall, idSchema, onRideSchema } from './call';
import { journeySchema } from '../search/journey';
import type { SearchResult } from '../search/results';

export const SEARCH_RIDES = defineCall<SearchResult[]>()('searchRides', 'rider', journeySchema);

/** An open ride, for a searcher, who cannot read its document until they have asked for a seat. */
export const PREVIEW_RIDE = defineCall<Ride>()('previewRide', 'rider', onRideSchema);

export const CREATE_ALERT = defineCall()(
  'createAlert',
  'rider',
  z.object({ alertId: idSchema, journey: journeySchema }),
);
