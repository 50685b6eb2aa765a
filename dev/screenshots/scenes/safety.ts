import { readFileSync } from 'node:fs';

import { EDIT_MEETING, START_RIDE } from '@/domain/calls/rides';
import { REVOKE_TRIP_LINKS } from '@/domain/calls/safety';
import { MINUTE_MS } from '@/domain/time';

import { db } from '../../functions/dev-server';
import { setGatewayFault } from '../../functions/sms-outbox';
import { callAs } from '../../seed/call-as';
import { bookedCommute, commuteUnderWay } from '../../seed/commute';
import { pinAt } from '../../seed/places';
import { addContact, block } from '../../seed/riders';
import { sendPing } from '../../seed/rides';
import { raiseSos, shareTrip } from '../../seed/safety';
import type { Scene, Stage } from '../scene';

const PLATE = { en: 'Dhaka Metro GA 12-3456', bn: 'ঢাকা মেট্রো-গ ১২-৩৪৫৬' };
const BANGLA_FONT =
  require.resolve('@expo-google-fonts/hind-siliguri/400Regular/HindSiliguri_400Regular.ttf');

async function underWay({ cast, locale }: Stage): Promise<string> {
  const rideId = await commuteUnderWay(cast, Date.now() - 4 * MINUTE_MS);
  await callAs(cast.tanvir, EDIT_MEETING, { rideId, note: '', plate: PLATE[locale] });
  return rideId;
}

async function openMap({ open, tap, see }: Stage, rideId: string): Promise<void> {
  await open(`/ride/${rideId}/live`);
  await tap('liveTrip.agree');
  await see('trip.justNow');
}

async function holdSos({ page, t, see }: Stage): Promise<void> {
  await page.getByLabel(t('sos.hold')).hover();
  await page.mouse.down();
  await see('sos.call');
  await page.mouse.up();
}

/** The page uses the reader's own fonts. Every phone has one for Bangla, but a computer may not. */
async function openTripPage({ open, page }: Stage, url: string): Promise<void> {
  await open(url);
  await page.evaluate(
    async (bytes) => {
      document.fonts.add(await new FontFace('Bangla', bytes).load());
      document.body.style.fontFamily = 'Bangla';
    },
    new Uint8Array(readFileSync(BANGLA_FONT)),
  );
}

export const safetyScenes: Scene[] = [
  {
    name: 'live-disclosure',
    as: 'nusrat',
    async play(stage) {
      await stage.open(`/ride/${await underWay(stage)}/live`);
      await stage.see('liveTrip.disclosure');
    },
  },
  {
    name: 'live-denied',
    as: 'nusrat',
    async play(stage) {
      await stage.page.context().clearPermissions();
      await stage.page.context().grantPermissions([]);
      await stage.open(`/ride/${await underWay(stage)}/live`);
      await stage.tap('liveTrip.agree');
      await stage.see('liveTrip.deniedTitle');
    },
  },
  {
    name: 'live-joiner',
    as: 'nusrat',
    play: async (stage) => openMap(stage, await underWay(stage)),
  },
  {
    name: 'live-host',
    as: 'tanvir',
    async play(stage) {
      const rideId = await bookedCommute(stage.cast);
      await callAs(stage.cast.tanvir, START_RIDE, { rideId }, Date.now() - 2 * MINUTE_MS);
      await openMap(stage, rideId);
    },
  },
  {
    name: 'live-share',
    as: 'nusrat',
    async play(stage) {
      await openMap(stage, await underWay(stage));
      await stage.tap('tripLink.title');
      await stage.page.getByLabel(stage.t('tripLink.text', { names: 'Ammu' })).click();
      await stage.see('tripLink.texted');
    },
  },
  {
    name: 'rider-sos-hint',
    as: 'nusrat',
    async play(stage) {
      await stage.open(`/ride/${await underWay(stage)}/sos`);
      await stage.see('sos.tell999');
      await stage.page.getByLabel(stage.t('sos.hold')).click({ delay: 200 });
    },
  },
  {
    name: 'rider-sos-one-failed',
    as: 'nusrat',
    async play(stage) {
      const { phone } = await addContact(stage.cast.nusrat, { id: '2', name: 'Bhaiya' });
      await setGatewayFault(db, phone, 'refuse');
      await openMap(stage, await underWay(stage));
      await holdSos(stage);
      await stage.see('sos.stage.failed.title');
    },
  },
  {
    name: 'rider-sos-offline',
    as: 'nusrat',
    async play(stage) {
      await openMap(stage, await underWay(stage));
      await stage.goOffline();
      await holdSos(stage);
      await stage.see('sos.stage.unconfirmed.title');
    },
  },
  {
    name: 'rider-sos-calling-off',
    as: 'nusrat',
    async play(stage) {
      await openMap(stage, await underWay(stage));
      await holdSos(stage);
      await stage.tap('sos.safe');
      await stage.see('sos.safeQuestion');
    },
  },
  {
    name: 'trip-page',
    as: null,
    isLong: true,
    async play(stage) {
      const { nusrat } = stage.cast;
      const rideId = await underWay(stage);
      await sendPing(rideId, nusrat, pinAt('Agargaon'));
      await raiseSos(rideId, nusrat);
      await openTripPage(stage, await shareTrip(rideId, nusrat));
    },
  },
  {
    name: 'trip-page-ended',
    as: null,
    async play(stage) {
      const rideId = await underWay(stage);
      const url = await shareTrip(rideId, stage.cast.nusrat);
      await callAs(stage.cast.nusrat, REVOKE_TRIP_LINKS, { rideId });
      await openTripPage(stage, url);
    },
  },
  {
    name: 'report-rider',
    as: 'nusrat',
    async play({ cast, open, page, t, tap }) {
      await open(`/ride/${await bookedCommute(cast)}`);
      await page.getByLabel(t('blocking.menu', { name: cast.tanvir.name })).click();
      await tap('reporting.reportHint');
      await tap('reporting.reasons.unsafe');
    },
  },
  {
    name: 'blocked',
    as: 'nusrat',
    async play({ cast, open, see }) {
      await block(cast.nusrat, cast.imran);
      await open('/blocked');
      await see('blocking.unblock');
    },
  },
];
