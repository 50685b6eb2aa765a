import { deleteAccount } from './account/delete-account';
import type { Action } from './action';
import { consoleActions } from './console';
import { identityActions } from './identity';
import { rideActions } from './rides';
import { safetyActions } from './safety';
import { searchActions } from './search';
import { seatActions } from './seats';
import { settlingActions } from './settling';
import { signInActions } from './sign-in';
import { subscriptionActions } from './subscription';

export const ACTIONS: Action[] = [
  ...signInActions,
  ...identityActions,
  ...rideActions,
  ...seatActions,
  ...searchActions,
  ...settlingActions,
  ...safetyActions,
  ...subscriptionActions,
  ...consoleActions,
  deleteAccount,
];
