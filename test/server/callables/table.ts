import { km } from '@/dev/seed/places';
import { anOffer } from '@/dev/seed/rides';
import { issueReceipt } from '@/dev/stand-ins/receipt';
import { DAY_MS, HOUR_MS } from '@/domain/time';

/** Enough to finish a ride, stay safe, keep a paid plan and leave. */
export const OPEN_WHILE_SUSPENDED = [
  'markSeat',
  'dropSeat',
  'endRide',
  'payShare',
  'answerPayment',
  'raiseSos',
  'markSafe',
  'createTripLink',
  'textTripLink',
  'revokeTripLinks',
  'redeemReceipt',
  'deleteAccount',
];

/** `caller` may send `request`. `others` gives the reason that each wrong rider gets for it. */
const row = (caller, request, others = {}) => ({ caller, request, others });

/** A row for each callable, by its name, in the world of world.ts. */
export function tableFor({ phone, code, token, sosId, reportId, jpegBase64 }) {
  const now = Date.now();
  const planned = { rideId: 'planned' };
  const moving = { rideId: 'moving' };
  const finished = { rideId: 'finished' };
  const stretch = { pickup: km(0), drop: km(5) };
  const journey = { ...stretch, window: { from: now, to: now + HOUR_MS }, womenOnly: false };
  const offer = anOffer({ departAt: now + DAY_MS });
  const fix = { lat: 23.78, lng: 90.41, at: now };
  const sos = { ...moving, id: 'new', fix, createdAt: now, sentAt: now, isSafe: false };
  const complaint = { id: 'new', messageId: 'gone', reason: 'unsafe', details: 'Too fast' };
  const rejection = { reason: 'unclear', note: 'Too dark' };
  const receipt = issueReceipt({ purchaseId: 'plan', status: 'active', endsAt: now + DAY_MS });

  const notHost = {
    stranger: 'not_host',
    operator: 'not_host',
    asker: 'not_host',
    joiner: 'not_host',
    payer: 'not_host',
  };
  const noSeat = { stranger: 'seat_not_found', host: 'seat_not_found', planner: 'seat_not_found' };

  return {
    requestCode: row(null, { phone: '+8801812345678', locale: 'bn' }),
    verifyCode: row(null, { phone, code, locale: 'bn' }),
    uploadSelfie: row('stranger', { jpegBase64 }),
    declareGender: row('stranger', { gender: 'woman' }),
    redeemReceipt: row('stranger', { receipt }),
    deleteAccount: row('stranger', {}, { joiner: 'still_travelling' }),

    postRide: row('stranger', { rideId: 'new', offer, waitedMs: 0 }, { newcomer: 'not_verified' }),
    editFare: row('planner', { ...planned, fareTotal: 250 }, notHost),
    editMeeting: row('planner', { ...planned, note: 'At the gate', plate: 'DHAKA 11' }, notHost),
    cancelRide: row('planner', planned, notHost),
    startRide: row('planner', planned, notHost),
    endRide: row('host', moving, notHost),
    refreshRides: row('host', {}),

    searchRides: row('stranger', journey),
    previewRide: row('stranger', planned),
    createAlert: row('stranger', { alertId: 'new', journey }),

    requestSeat: row(
      'stranger',
      { ...planned, ...stretch, fareSeen: 300 },
      { newcomer: 'not_verified', planner: 'own_ride', joiner: 'already_booked' },
    ),
    acceptSeat: row('planner', { ...planned, riderId: 'asker' }, notHost),
    declineSeat: row('planner', { ...planned, riderId: 'asker' }, notHost),
    withdrawSeat: row('asker', planned, noSeat),
    markSeat: row('host', { ...moving, riderId: 'joiner', status: 'aboard' }, notHost),
    dropSeat: row('joiner', moving, noSeat),

    payShare: row('joiner', { ...finished, amount: 100, transactionId: null }, noSeat),
    answerPayment: row('host', { ...finished, riderId: 'payer', received: true }, notHost),
    rateRider: row(
      'joiner',
      { ...finished, riderId: 'host', stars: 5, comment: 'On time' },
      { stranger: 'did_not_ride_together', host: 'did_not_ride_together' },
    ),

    raiseSos: row('joiner', sos, { stranger: 'sos_closed' }),
    markSafe: row('joiner', { id: sosId }, { host: 'not_allowed', operator: 'not_allowed' }),
    createTripLink: row('joiner', moving, { stranger: 'not_on_ride' }),
    textTripLink: row('joiner', { token }, { host: 'link_revoked' }),
    revokeTripLinks: row('joiner', moving),
    reportRider: row(
      'joiner',
      { ...moving, riderId: 'host', ...complaint },
      { stranger: 'not_on_ride' },
    ),

    getWorkload: row('operator', {}),
    listSelfies: row('operator', { after: null }),
    decideSelfie: row('operator', { userId: 'newcomer', version: 1, rejection }),
    listSos: row('operator', { after: null }),
    advanceSos: row('operator', { sosId, status: 'closed' }),
    addSosNote: row('operator', { sosId, text: 'Rang her' }),
    listReports: row('operator', { after: null }),
    closeReport: row('operator', { reportId }),
    findRider: row('operator', { phone }),
    setSuspension: row('operator', { phone, isSuspended: true }),
    changeGender: row('operator', { userId: 'stranger', gender: 'woman' }),
  };
}
