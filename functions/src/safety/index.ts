import type { Action } from '../action';
import type { Page } from '../page';
import { createTripLink } from './create-trip-link';
import { markSafe } from './mark-safe';
import { raiseSos } from './raise-sos';
import { reportRider } from './report-rider';
import { revokeTripLinks } from './revoke-trip-links';
import { textTripLink } from './text-trip-link';
import { tripPage } from './trip-page/serve';

export const safetyActions: Action[] = [
  raiseSos,
  markSafe,
  createTripLink,
  textTripLink,
  revokeTripLinks,
  reportRider,
];

export const safetyPages: Page[] = [tripPage];
