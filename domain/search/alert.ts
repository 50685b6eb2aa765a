import { Refusal } from '../refusal';
import { mayRideWomenOnly } from '../ride-rules/allowed';
import { SUBSCRIBER_DAYS_AHEAD } from '../schedule';
import { DAY_MS, type Instant } from '../time';
import type { User } from '../user';
import { catchableWindow, type Journey, type TimeWindow } from './journey';
import { slotsCovering } from './slots';

export const MAX_ALERTS = 10;

/** A search that found nothing, kept until its window ends. */
export type Alert = {
  id: string;
  userId: string;
  journey: Journey & { window: TimeWindow };
  /** The short slots that the window touches, so that a ride finds alerts by its own slot. */
  slots: number[];
  expiresAt: Instant;
};

export function newAlert(id: string, journey: Journey, user: User, now: Instant): Alert {
  const window = catchableWindow(journey, now);
  if (window.to <= now) throw new Refusal('window_passed');
  if (window.from > now + SUBSCRIBER_DAYS_AHEAD * DAY_MS) throw new Refusal('window_too_far');
  if (journey.womenOnly && !mayRideWomenOnly(user)) throw new Refusal('women_only');
  return {
    id,
    userId: user.id,
    journey: { ...journey, window },
    slots: slotsCovering(window, 'shortSlot'),
    expiresAt: window.to,
  };
}
