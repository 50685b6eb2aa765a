// What the operators' console is shown. It reads no collection itself.
import type { Fix } from './ping';
import type { Place } from './place-list/place';
import type { Report } from './report';
import type { Selfie } from './selfie';
import type { CasePerson, SosCase, SosEvent } from './sos';
import type { Instant } from './time';
import type { User } from './user';

/** A count stops here, so that it costs the same however long the queue. */
export const MAX_COUNTED = 100;

export type Workload = {
  operatorName: string;
  /** SOS cases that nobody has acknowledged, selfies in the queue, and open reports. */
  waiting: { sos: number; selfies: number; reports: number };
};

/** `id`, `name` and `phone` are the rider's. */
export type QueuedSelfie = CasePerson &
  Pick<Selfie, 'jpegBase64' | 'version' | 'check' | 'uploadedAt'>;

export type SosEntry = Pick<SosEvent, 'id' | 'createdAt' | 'contacts' | 'safeAt'> &
  Pick<SosCase, 'status' | 'hostId' | 'vehicleType' | 'plate'> & {
    rider: CasePerson | null;
    coRiders: CasePerson[];
    /** When the server heard of it, if that was well after the rider held the button. */
    recordedLateAt: Instant | null;
    /** `place` is the nearest known one. `isOld` means that the fix was stale when the SOS was raised. */
    position: (Fix & { isOld: boolean; place: Place; awayM: number }) | null;
    /** An operator whose account is gone has no name. */
    notes: { operatorName: string | null; text: string; at: Instant }[];
  };

/** A person is null once they have deleted their account and the report is closed. */
export type ReportEntry = Pick<
  Report,
  'id' | 'reason' | 'details' | 'messageBody' | 'status' | 'createdAt'
> & {
  reporter: CasePerson | null;
  reported: (CasePerson & { isSuspended: boolean }) | null;
};

export type RiderAccount = Pick<
  User,
  'id' | 'name' | 'verification' | 'gender' | 'ratingAvg' | 'ratingCount'
>;

/** A number can be suspended while no account uses it. */
export type NumberRecord = { phone: string; isSuspended: boolean; account: RiderAccount | null };
