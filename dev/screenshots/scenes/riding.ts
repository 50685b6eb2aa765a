import { CANCEL_RIDE, EDIT_MEETING, START_RIDE } from '@/domain/calls/rides';
import { MINUTE_MS } from '@/domain/time';

import { callAs } from '../../seed/call-as';
import { sendChat } from '../../seed/chat';
import { bookedCommute } from '../../seed/commute';
import { askForSeat } from '../../seed/rides';
import type { Scene } from '../scene';

const MEETING = {
  en: { note: 'White Axio, under the footbridge', plate: 'Dhaka Metro GA 12-3456' },
  bn: { note: 'সাদা এক্সিও, ফুটওভার ব্রিজের নিচে', plate: 'ঢাকা মেট্রো-গ ১২-৩৪৫৬' },
};
const CHAT = {
  en: ['Leaving Mirpur 10 in five minutes.', 'I’m by the metro stairs, in a green scarf.'],
  bn: ['পাঁচ মিনিটে মিরপুর ১০ থেকে রওনা দিচ্ছি।', 'আমি মেট্রোর সিঁড়ির পাশে, সবুজ ওড়না পরা।'],
};

export const ridingScenes: Scene[] = [
  {
    name: 'ride-host',
    as: 'tanvir',
    async play({ cast, open, see }) {
      const rideId = await bookedCommute(cast);
      await askForSeat(rideId, cast.imran);
      await open(`/ride/${rideId}`);
      await see('hosting.accept');
    },
  },
  {
    name: 'ride-host-fare',
    as: 'tanvir',
    async play({ cast, open, page, t }) {
      await open(`/ride/${await bookedCommute(cast)}`);
      await page.getByText(t('fare.explained')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'ride-joiner',
    as: 'nusrat',
    isLong: true,
    async play({ cast, locale, open, see }) {
      const rideId = await bookedCommute(cast);
      await callAs(cast.tanvir, EDIT_MEETING, { rideId, ...MEETING[locale] });
      await open(`/ride/${rideId}`);
      await see('ride.meeting');
    },
  },
  {
    name: 'ride-cancelled',
    as: 'nusrat',
    async play({ cast, open, see }) {
      const rideId = await bookedCommute(cast);
      await callAs(cast.tanvir, CANCEL_RIDE, { rideId });
      await open(`/ride/${rideId}`);
      await see('joining.findAnother');
    },
  },
  {
    name: 'ride-ending',
    as: 'tanvir',
    async play({ cast, open, tap, see }) {
      const rideId = await bookedCommute(cast);
      await callAs(cast.tanvir, START_RIDE, { rideId });
      await open(`/ride/${rideId}`);
      await tap('hosting.end');
      await see('hosting.endUnmarked');
    },
  },
  {
    name: 'chat',
    as: 'nusrat',
    async play({ cast, locale, open, page }) {
      const rideId = await bookedCommute(cast);
      await sendChat(rideId, cast.tanvir, CHAT[locale][0], Date.now() - 2 * MINUTE_MS);
      await sendChat(rideId, cast.nusrat, CHAT[locale][1]);
      await open(`/ride/${rideId}/chat`);
      await page.getByText(CHAT[locale][1]).waitFor();
    },
  },
  {
    name: 'chat-unsent',
    as: 'nusrat',
    async play({ cast, open, tap, see, goOffline }) {
      await open(`/ride/${await bookedCommute(cast)}/chat`);
      await see('chat.noneTitle');
      await goOffline();
      await tap('chat.quick.late');
      await see('chat.notSent');
    },
  },
];
