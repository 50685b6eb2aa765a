import { z } from 'zod';

import { estimateFare, typedFareSchema } from './fare';
import { chosenPinSchema, pinSchema } from './pin';
import type { Pin } from './point';
import type { RefusalReason } from './refusal';
import { type RideOffer, rideOfferSchema, routePinsSchema, USUAL_SEATS } from './ride-offer';
import { routeLengthM } from './route';
import { latestDeparture, repeatDepartures, whyNotDepartAt } from './schedule';
import type { Instant } from './time';
import type { User } from './user';

const fieldsSchema = rideOfferSchema.omit({ pins: true, fareTotal: true }).extend({
  from: chosenPinSchema,
  vias: z.array(pinSchema),
  to: chosenPinSchema,
  /** Null until the host types a fare. Until then it follows the route. */
  typedFare: typedFareSchema.nullable(),
  /** Null for a single ride. */
  weekdays: z.array(z.int()).nullable(),
});

export type OfferForm = z.input<typeof fieldsSchema>;

/** Whatever is already known when the form opens: an earlier ride, or a search that found nothing. */
export const offerDraftSchema = rideOfferSchema.partial();
export type OfferDraft = z.output<typeof offerDraftSchema>;

export function toOfferForm(draft: OfferDraft): OfferForm {
  const { pins = [], vehicleType = 'cng' } = draft;
  return {
    from: pins.at(0) ?? null,
    vias: pins.slice(1, -1),
    to: pins.at(-1) ?? null,
    departAt: draft.departAt ?? null,
    weekdays: null,
    vehicleType,
    seatsTotal: draft.seatsTotal ?? USUAL_SEATS[vehicleType],
    typedFare: draft.fareTotal?.toString() ?? null,
    womenOnly: draft.womenOnly ?? false,
  };
}

/** The via stops with one more, put wherever it lengthens the route least. */
export function withVia(from: Pin, vias: Pin[], to: Pin, via: Pin): Pin[] {
  const lengthM = (order: Pin[]): number => routeLengthM([from, ...order, to]);
  const orders = [...vias, via].map((_, at) => [...vias.slice(0, at), via, ...vias.slice(at)]);
  return orders.reduce((best, order) => (lengthM(order) < lengthM(best) ? order : best));
}

/** Turns the form into the rides to post. A repeat leaves out `hostedAt`, the times of rides already posted. */
export function offerFormSchema(
  host: User,
  hostedAt: Instant[],
  now: Instant,
): z.ZodType<RideOffer[], OfferForm> {
  return fieldsSchema.transform(({ from, vias, to, typedFare, weekdays, ...rest }, context) => {
    const refuse = (field: keyof OfferForm, reason: RefusalReason): never => {
      context.addIssue({ code: 'custom', path: [field], message: reason });
      return z.NEVER;
    };

    const pins = [from, ...vias, to];
    const routeIssue = routePinsSchema.safeParse(pins).error?.issues[0];
    if (routeIssue) return refuse('to', routeIssue.message as RefusalReason);
    const offer = { ...rest, pins, fareTotal: typedFare ?? estimateFare(routeLengthM(pins)) };
    if (offer.departAt === null) return [offer];

    const timeProblem = whyNotDepartAt(offer.departAt, host, now);
    if (timeProblem) return refuse('departAt', timeProblem);
    if (weekdays === null) return [offer];

    const offers = repeatDepartures(offer.departAt, weekdays, latestDeparture(host, now))
      .filter((departAt) => !hostedAt.includes(departAt))
      .map((departAt) => ({ ...offer, departAt }));
    return offers.length > 0 ? offers : refuse('weekdays', 'no_day_to_repeat');
  });
}
