import { z } from 'zod';

import { fareSchema } from './fare';
import { pinSchema } from './pin';
import { because } from './refusal';
import { VEHICLE_TYPES, type VehicleType } from './ride';
import { routeLengthM } from './route';

export const MAX_SEATS = 4;
export const MAX_VIA_STOPS = 3;
export const MIN_ROUTE_M = 100;
export const MAX_ROUTE_M = 400_000;
/** Rides and requests that one person may have ahead. It bounds the work of a rename or a deletion. */
export const MAX_UPCOMING_RIDES = 100;

/** How many joiners fit comfortably beside the host. */
export const USUAL_SEATS: Record<VehicleType, number> = { rickshaw: 1, cng: 2, car: 3, taxi: 3 };

export const routePinsSchema = z
  .array(pinSchema)
  .min(2)
  .max(2 + MAX_VIA_STOPS, because('too_many_stops'))
  .refine((pins) => routeLengthM(pins) >= MIN_ROUTE_M, because('route_too_short'))
  .refine((pins) => routeLengthM(pins) <= MAX_ROUTE_M, because('route_too_long'));

export const rideOfferSchema = z.object({
  pins: routePinsSchema,
  /** Null means now. */
  departAt: z.int().nullable(),
  vehicleType: z.enum(VEHICLE_TYPES),
  seatsTotal: z.int().min(1, because('seats_range')).max(MAX_SEATS, because('seats_range')),
  fareTotal: fareSchema,
  womenOnly: z.boolean(),
});

/** What a host decides about a ride. */
export type RideOffer = z.output<typeof rideOfferSchema>;
