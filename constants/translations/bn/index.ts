import type { en } from '../en';
import * as common from './common';
import * as operators from './console';
import * as identity from './identity';
import * as notices from './notices';
import * as places from './places';
import * as planning from './planning';
import * as rideRefusals from './ride-refusals';
import * as riding from './riding';
import * as safety from './safety';
import * as search from './search';
import * as settling from './settling';
import * as subscription from './subscription';

export const bn: typeof en = {
  ...common,
  ...operators,
  ...identity,
  ...notices,
  ...places,
  ...planning,
  ...riding,
  ...safety,
  ...search,
  ...settling,
  ...subscription,
  refusals: {
    ...common.refusals,
    ...operators.refusals,
    ...identity.refusals,
    ...places.refusals,
    ...rideRefusals.refusals,
    ...safety.refusals,
    ...search.refusals,
    ...subscription.refusals,
  },
};
