import type { Action } from '../action';
import { cancelRide } from './cancel-ride';
import { editFare } from './edit-fare';
import { editMeeting } from './edit-meeting';
import { endRide } from './end-ride';
import { postRide } from './post-ride';
import { refreshRides } from './refresh-rides';
import { startRide } from './start-ride';

export const rideActions: Action[] = [
  postRide,
  editFare,
  editMeeting,
  cancelRide,
  startRide,
  endRide,
  refreshRides,
];
