import { db } from '@/dev/functions/dev-server';
import { textsSentTo } from '@/dev/functions/sms-outbox';
import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { addContact, createRider } from '@/dev/seed/riders';
import { askForSeat, bookedRide, rideUnderWay, sendPing, setOff, takeSeat } from '@/dev/seed/rides';
import { raiseSos, shareTrip } from '@/dev/seed/safety';
import { END_RIDE, START_RIDE } from '@/domain/calls/rides';
import { CREATE_TRIP_LINK, REVOKE_TRIP_LINKS, TEXT_TRIP_LINK } from '@/domain/calls/safety';
import { DROP_SEAT, MARK_SEAT } from '@/domain/calls/seats';
import { paths } from '@/domain/paths';
import { MINUTE_MS } from '@/domain/time';
import { SENDS_A_DAY } from '@/functions/src/safety/text-contacts';

import { expectRefusal } from '../support/refusals';

const pageAt = async (url) => (await fetch(url)).text();

async function sharedTrip() {
  const scene = await rideUnderWay();
  await sendPing(scene.rideId, scene.joiner, km(2));
  return { ...scene, url: await shareTrip(scene.rideId, scene.joiner) };
}

describe('a trip link', () => {
  test('it has 128 random bits, which the database does not hold', async () => {
    const { url } = await sharedTrip();
    const token = new URL(url).searchParams.get('t');

    const [share] = (await db.collection(paths.tripShares).get()).docs;
    expect(token).toMatch(/^[0-9a-f]{32}$/);
    expect(JSON.stringify([share.id, share.data()])).not.toContain(token);
  });

  test('someone who only asked for a seat cannot make one', async () => {
    const { rideId } = await bookedRide();
    const requester = await createRider();
    await askForSeat(rideId, requester);

    await expectRefusal(shareTrip(rideId, requester), 'not_on_ride');
  });

  test('the host cannot revoke a joiner’s', async () => {
    const { rideId, host, url } = await sharedTrip();

    await callAs(host, REVOKE_TRIP_LINKS, { rideId });

    expect(await pageAt(url)).toContain('Joya’s trip');
  });

  test('it is texted once, and only to trusted contacts', async () => {
    const { rideId, joiner } = await rideUnderWay();
    const trusted = await addContact(joiner);
    const other = await addContact(joiner, { id: '2', isTrusted: false });
    const { token } = await callAs(joiner, CREATE_TRIP_LINK, { rideId });

    await callAs(joiner, TEXT_TRIP_LINK, { token });
    await callAs(joiner, TEXT_TRIP_LINK, { token });

    expect(await textsSentTo(db, trusted.phone)).toHaveLength(1);
    expect(await textsSentTo(db, other.phone)).toEqual([]);
  });

  test('texting stops at the daily allowance', async () => {
    const { rideId, joiner } = await rideUnderWay();
    const trusted = await addContact(joiner);
    const now = Date.now();

    for (let sent = 0; sent <= SENDS_A_DAY.tripLink; sent++) {
      const { token } = await callAs(joiner, CREATE_TRIP_LINK, { rideId });
      await callAs(joiner, TEXT_TRIP_LINK, { token }, now);
    }

    expect(await textsSentTo(db, trusted.phone)).toHaveLength(SENDS_A_DAY.tripLink);
  });
});

describe('the trip page', () => {
  test('it is under 30 KB, and is neither cached, indexed nor named as a referrer', async () => {
    const response = await fetch((await sharedTrip()).url);

    expect((await response.arrayBuffer()).byteLength).toBeLessThan(30_000);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
  });

  test('missing, unknown, revoked and expired links give the same page', async () => {
    const { rideId, host, joiner, url: revoked } = await sharedTrip();
    const expired = await shareTrip(rideId, host);
    await callAs(joiner, REVOKE_TRIP_LINKS, { rideId });
    const revokedPage = await pageAt(revoked);
    await callAs(host, END_RIDE, { rideId }, Date.now() - 121 * MINUTE_MS);

    const others = await Promise.all([expired.split('?')[0], `${expired}0`, expired].map(pageAt));

    expect(revokedPage).toContain('Trip ended');
    expect(others).toEqual([revokedPage, revokedPage, revokedPage]);
  });

  test('after the sharer’s own drop it shows the time and no position', async () => {
    const { rideId, joiner, url } = await sharedTrip();

    await callAs(joiner, DROP_SEAT, { rideId });

    const page = await pageAt(url);
    expect(page).toMatch(/Got off at \d+:\d\d/);
    expect(page).not.toMatch(/id="position"|maps\.google/);
  });

  test('the host pressing End is not shown as the rider getting off', async () => {
    const { rideId, host, url } = await sharedTrip();

    await callAs(host, END_RIDE, { rideId }, Date.now() - 119 * MINUTE_MS);

    expect(await pageAt(url)).toContain('The ride was ended at');
  });

  test('an SOS still shows after the host marked the sharer absent', async () => {
    const { rideId, host, joiner } = await bookedRide();
    const url = await shareTrip(rideId, joiner);
    await callAs(host, START_RIDE, { rideId });
    await callAs(host, MARK_SEAT, { rideId, riderId: joiner.id, status: 'no_show' });

    await raiseSos(rideId, joiner);

    expect(await pageAt(url)).toContain('Joya sent an SOS');
  });

  test('the host’s own link does not show a joiner’s SOS', async () => {
    const { rideId, host, joiner } = await rideUnderWay();

    await raiseSos(rideId, joiner);

    expect(await pageAt(await shareTrip(rideId, host))).not.toContain('SOS');
  });

  test('it shows nothing of another joiner', async () => {
    const { rideId, joiner } = await bookedRide();
    await takeSeat(rideId, await createRider({ name: 'Mitu' }), { pickup: km(1), drop: km(3) });
    await setOff(rideId);
    await sendPing(rideId, joiner, km(2));

    const page = await pageAt(await shareTrip(rideId, joiner));

    expect(page).toContain('Km 5');
    expect(page).not.toMatch(/Mitu|Km 3/);
  });
});
