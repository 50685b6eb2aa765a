// One person who has used every part of Pothmil.
import { devServer } from '@/dev/functions/dev-server';
import { callAs } from '@/dev/seed/call-as';
import { fileReport } from '@/dev/seed/operator-work';
import { km } from '@/dev/seed/places';
import { addContact, block, createOperator, createRider } from '@/dev/seed/riders';
import { askForSeat, postRide, sendPing, setOff, takeSeat } from '@/dev/seed/rides';
import { raiseSos } from '@/dev/seed/safety';
import { issueReceipt } from '@/dev/stand-ins/receipt';
import { ADD_SOS_NOTE, ADVANCE_SOS, CLOSE_REPORT } from '@/domain/calls/console';
import { EDIT_MEETING, END_RIDE } from '@/domain/calls/rides';
import { CREATE_TRIP_LINK, TEXT_TRIP_LINK } from '@/domain/calls/safety';
import { CREATE_ALERT } from '@/domain/calls/search';
import { WITHDRAW_SEAT } from '@/domain/calls/seats';
import { PAY_SHARE, RATE_RIDER } from '@/domain/calls/settling';
import { REQUEST_CODE } from '@/domain/calls/sign-in';
import { REDEEM_RECEIPT } from '@/domain/calls/subscription';
import { paths } from '@/domain/paths';
import { DAY_MS } from '@/domain/time';
import { suspendedNumberRef } from '@/functions/src/users/suspended-number';

import { storeDocuments } from '../../support/whole-database';

/** Every text of hers has her name in it, so these are all that a scan must look for. */
export const HERS = {
  name: 'Shirin',
  phone: '1811111111',
  wallet: '1922222222',
  contactPhone: '1733333333',
  transactionId: '9AB7XK2L4M',
  frontDoor: '23.700123',
};
const HOME = { lat: Number(HERS.frontDoor), lng: 90.4, label: 'Shirin’s gate' };
const FROM_HOME = { pickup: HOME, drop: km(5) };

export async function createShirin() {
  const shirin = await createOperator({
    name: HERS.name,
    phone: `+880${HERS.phone}`,
    wallet: { provider: 'bkash', number: `0${HERS.wallet}` },
  });
  await addContact(shirin, { name: 'Shirin’s mother', phone: `+880${HERS.contactPhone}` });
  await storeDocuments({
    [paths.selfie(shirin.id)]: { userId: shirin.id, jpegBase64: 'Shirin’s face' },
    [`${paths.savedPlaces(shirin.id)}/home`]: { id: 'home', name: '', ...HOME },
  });
  return shirin;
}

async function hostOneRide(shirin, friend) {
  const rideId = await postRide(shirin, { pins: [HOME, km(10)] });
  await takeSeat(rideId, friend, FROM_HOME);
  await callAs(shirin, EDIT_MEETING, { rideId, note: 'Ask for Shirin', plate: 'Shirin 11' });
  await storeDocuments({
    [`${paths.messages}/hello`]: { rideId, senderId: shirin.id, body: 'Shirin here' },
  });
  await setOff(rideId);
  await sendPing(rideId, shirin, HOME);
  await callAs(shirin, END_RIDE, { rideId });
  await callAs(friend, RATE_RIDER, {
    rideId,
    riderId: shirin.id,
    stars: 5,
    comment: 'Kind Shirin',
  });
  await callAs(shirin, RATE_RIDER, {
    rideId,
    riderId: friend.id,
    stars: 4,
    comment: 'From Shirin',
  });
}

async function joinOneRide(shirin, friend) {
  const rideId = await postRide(friend);
  await takeSeat(rideId, shirin, FROM_HOME);
  await setOff(rideId);
  const { token } = await callAs(shirin, CREATE_TRIP_LINK, { rideId });
  await callAs(shirin, TEXT_TRIP_LINK, { token });
  await callAs(friend, END_RIDE, { rideId });
  await callAs(shirin, PAY_SHARE, { rideId, amount: 75, transactionId: HERS.transactionId });
  return rideId;
}

async function raiseAndCloseCases(rideId, rider, other) {
  const operator = await createOperator();
  const { id: sosId } = await raiseSos(rideId, rider);
  await callAs(operator, ADD_SOS_NOTE, { sosId, text: 'Rang Shirin' });
  await callAs(operator, ADVANCE_SOS, { sosId, status: 'closed' });
  const complaint = { reason: 'other', details: 'Shirin and I quarrelled' };
  const reportId = await fileReport(rideId, rider, other, complaint);
  await callAs(operator, CLOSE_REPORT, { reportId });
}

async function leaveServerRecords(shirin) {
  const purchase = { purchaseId: 'plan', status: 'active', endsAt: Date.now() + DAY_MS };
  await callAs(shirin, REDEEM_RECEIPT, { receipt: issueReceipt(purchase) });
  await callAs(null, REQUEST_CODE, { phone: shirin.phone, locale: 'en' });
  await suspendedNumberRef(devServer, shirin.phone).set({ suspendedAt: Date.now() });
}

async function planTomorrow(shirin, friend) {
  const departAt = Date.now() + DAY_MS;
  await postRide(shirin, { pins: [HOME, km(10)], departAt });
  const rideId = await postRide(friend, { departAt });
  await askForSeat(rideId, shirin, FROM_HOME);
  await callAs(shirin, WITHDRAW_SEAT, { rideId });
  const journey = { ...FROM_HOME, window: null, womenOnly: false };
  await callAs(shirin, CREATE_ALERT, { alertId: 'alert', journey });
}

export async function shirinAfterABusyWeek() {
  const shirin = await createShirin();
  const friend = await createRider({ wallet: { provider: 'nagad', number: '01644444444' } });
  await hostOneRide(shirin, friend);
  const rideId = await joinOneRide(shirin, friend);
  await raiseAndCloseCases(rideId, shirin, friend);
  await raiseAndCloseCases(rideId, friend, shirin);
  await leaveServerRecords(shirin);
  await planTomorrow(shirin, friend);
  await Promise.all([block(friend, shirin), block(shirin, friend)]);
  return shirin;
}
