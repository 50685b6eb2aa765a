import type { Href } from 'expo-router';

import { nextDeparture, toTimeStep } from '@/domain/commute';
import type { Notice } from '@/domain/notice';
import type { OfferDraft } from '@/domain/offer-form';
import type { Pin, Stretch } from '@/domain/point';
import type { RideSummary } from '@/domain/ride';
import { type Journey, windowAround } from '@/domain/search/journey';
import type { Instant } from '@/domain/time';

/** Expo Router decodes a parameter twice, so a "%" in a label travels as its JSON escape. */
function toParam(value: object): string {
  return JSON.stringify(value).replaceAll('%', '\\u0025');
}

/** `replaces` is a refused post, which is let go once this one is queued. */
export function offerLink(draft: OfferDraft, replaces = ''): Href {
  return { pathname: '/offer', params: { draft: toParam(draft), replaces } };
}

export function findLink(journey: Journey): Href {
  return { pathname: '/find', params: { journey: toParam(journey) } };
}

export function resultsLink(journey: Journey): Href {
  return { pathname: '/results', params: { journey: toParam(journey) } };
}

/** Ride detail, ready to ask for a seat on this stretch. */
export function joinLink(id: string, { pickup, drop }: Stretch): Href {
  return { pathname: '/ride/[id]', params: { id, stretch: toParam({ pickup, drop }) } };
}

export function offerJourneyLink({ pickup, drop, window, womenOnly }: Journey, now: Instant): Href {
  const isAhead = window !== null && window.to > now;
  const departAt = isAhead ? toTimeStep((Math.max(window.from, now) + window.to) / 2) : null;
  return offerLink({ pins: [pickup, drop], departAt, womenOnly });
}

function toDraft(past: RideSummary, pins: Pin[], departAt: Instant | null): OfferDraft {
  const { vehicleType, seatsTotal, fareTotal, womenOnly } = past;
  return { pins, departAt, vehicleType, seatsTotal, fareTotal, womenOnly };
}

export function rideAgainLink(past: RideSummary, now: Instant): Href {
  const departAt = nextDeparture(past.departAt, now);
  if (past.role === 'host') return offerLink(toDraft(past, past.pins, departAt));
  const [pickup, drop] = past.pins;
  const window = departAt === null ? null : windowAround(departAt);
  return resultsLink({ pickup, drop, window, womenOnly: past.womenOnly });
}

/** The time of the way back is not known, so this opens a form that is set to now. */
export function returnTripLink(past: RideSummary): Href {
  const pins = [...past.pins].reverse();
  if (past.role === 'host') return offerLink(toDraft(past, pins, null));
  return findLink({ pickup: pins[0], drop: pins[1], window: null, womenOnly: past.womenOnly });
}

export function noticeLink({ kind, ride, stretch }: Notice): Href {
  if (!ride) return kind === 'selfie_rejected' ? '/new-selfie' : '/settings';
  if (stretch) return joinLink(ride.id, stretch);
  const isAboutPayment = kind === 'share_paid' || kind === 'payment_not_received';
  return isAboutPayment ? `/ride/${ride.id}/settle` : `/ride/${ride.id}`;
}
