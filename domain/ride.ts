import type { Pin } from './point';
import type { Instant } from './time';
import type { RiderCard, Wallet } from './user';

export const VEHICLE_TYPES = ['cng', 'car', 'taxi', 'rickshaw'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export type RideStatus = 'open' | 'full' | 'in_progress' | 'completed' | 'cancelled';
export type SeatStatus =
  'requested' | 'accepted' | 'declined' | 'withdrawn' | 'aboard' | 'dropped' | 'no_show';
export type PaymentMethod = 'cash' | 'online';
export type PaymentStatus = 'unpaid' | 'paid' | 'confirmed';

/** `offsetM` is the distance along the route from the ride's start, in whole metres. */
export type Stop = Pin & { offsetM: number };

/** A joiner who shares the fare, as everyone on the ride sees them. */
export type Joiner = RiderCard & {
  riderId: string;
  status: 'accepted' | 'aboard' | 'dropped';
  fromM: number;
  toM: number;
  share: number;
};

/** Read by the host and by anyone who has or had a seat or request. Amounts are whole taka. */
export type Ride = {
  id: string;
  hostId: string;
  host: RiderCard;
  vehicleType: VehicleType;
  seatsTotal: number;
  departAt: Instant;
  isNow: boolean;
  womenOnly: boolean;
  /** The host's stops in order: the start, any via stops, the end. */
  stops: Stop[];
  routePolyline: string;
  distanceM: number;
  fareTotal: number;
  currency: 'BDT';
  /** Set by the first accept, and never cleared. */
  fareLocked: boolean;
  /** True while the host has given no wallet number. */
  cashOnly: boolean;
  status: RideStatus;
  joiners: Joiner[];
  hostShare: number;
  /** The host and `joiners`. Firestore rules open the chat and the meeting details to them. */
  memberIds: string[];
  /** The members still travelling; empty unless the ride is in progress. Rules open pings to them. */
  travellerIds: string[];
  createdAt: Instant;
  startedAt: Instant | null;
  /** When it was completed or cancelled. */
  endedAt: Instant | null;
};

/** Read by its rider and the host. A rider has one seat on a ride, stored under their user id. */
export type Seat = {
  rideId: string;
  riderId: string;
  rider: RiderCard;
  pickup: Stop;
  drop: Stop;
  /** Where the leg really ended, if that was before the booked drop. */
  leftAtM: number | null;
  status: SeatStatus;
  /** For a waiting request, what the share would be if it were accepted now. */
  shareAmount: number;
  /** Set by payment or by the ride's completion. The share never changes after that. */
  shareFixed: boolean;
  paymentMethod: PaymentMethod | null;
  paymentStatus: PaymentStatus;
  transactionId: string | null;
  /** The host's wallet, present only while this rider owes a share. */
  hostWallet: Wallet | null;
  requestedAt: Instant;
  /** Stays set after a withdrawal, because SOS is open to anyone who was ever accepted. */
  acceptedAt: Instant | null;
  droppedAt: Instant | null;
};

/** How riders find each other. Read by the host and accepted riders only. */
export type Meeting = {
  note: string;
  plate: string;
  joinerStops: { riderId: string; pickup: Stop; drop: Stop }[];
};

/** Everything that a rule about one ride reads and returns. */
export type RideState = { ride: Ride; seats: Seat[]; meeting: Meeting };

/** One person's own line about a ride, so that Home and History cost one read a row. */
export type RideSummary = Pick<
  Ride,
  'departAt' | 'vehicleType' | 'seatsTotal' | 'fareTotal' | 'womenOnly' | 'endedAt'
> & {
  rideId: string;
  role: 'host' | 'joiner';
  /** For this person: a dropped, declined or withdrawn joiner's ride is past while it goes on. */
  phase: 'upcoming' | 'travelling' | 'past';
  rideStatus: RideStatus;
  /** Null for the host. */
  seatStatus: SeatStatus | null;
  /** True for the host, and for a joiner who has or had a seat. */
  tookPart: boolean;
  /** The host's stops, or the joiner's own pickup and drop. */
  pins: Pin[];
  seatsTaken: number;
  /** Always 0 for a joiner. */
  requestsWaiting: number;
  share: number;
  /** The joiner's own; for the host, that of the least settled share. Null when nothing is payable. */
  paymentStatus: PaymentStatus | null;
  /** Payable now and still unpaid by this joiner. */
  owes: number;
  /** Payable to this host and not yet confirmed. */
  owed: number;
};
