import { DAY_MS } from '@/domain/time';

import { bookedCommute, commuteUnderWay, finishedCommute } from '../../seed/commute';
import { pinAt } from '../../seed/places';
import { askForSeat, postRide } from '../../seed/rides';
import type { Scene } from '../scene';

export const homeScenes: Scene[] = [
  {
    name: 'home',
    as: 'nusrat',
    async play({ cast, open, see }) {
      await finishedCommute(cast, Date.now() - DAY_MS);
      await bookedCommute(cast);
      await open('/');
      await see('home.commute');
    },
  },
  {
    name: 'home-empty',
    as: 'farhana',
    async play({ open, see }) {
      await open('/');
      await see('home.noRides');
    },
  },
  {
    name: 'home-repeating',
    as: 'tanvir',
    async play({ cast, locale, open, page, t }) {
      const pins = ['Mirpur 10', 'Gulshan 1'].map((name) => pinAt(name, locale));
      for (let day = 1; day <= 5; day++) {
        await postRide(cast.tanvir, { pins, departAt: Date.now() + day * DAY_MS });
      }
      await open('/');
      await page.getByText(t('home.showAll', { rides: 5 })).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'home-wrong-clock',
    as: 'nusrat',
    async play({ open, see, page }) {
      await page.clock.setSystemTime(Date.now() + DAY_MS);
      await open('/');
      await see('home.clockTitle');
    },
  },
  {
    name: 'home-travelling',
    as: 'nusrat',
    async play({ cast, open, see }) {
      await commuteUnderWay(cast);
      await open('/');
      await see('home.backToTrip');
    },
  },
  {
    name: 'notices',
    as: 'nusrat',
    async play({ cast, open, see }) {
      await finishedCommute(cast, Date.now() - DAY_MS);
      await askForSeat(await bookedCommute(cast), cast.imran);
      await open('/notices');
      await see('notices.kinds.ride_started');
    },
  },
  {
    name: 'notices-empty',
    as: 'nusrat',
    async play({ open, see }) {
      await open('/notices');
      await see('notices.noneTitle');
    },
  },
  {
    name: 'history',
    as: 'tanvir',
    async play({ cast, open, see }) {
      await finishedCommute(cast, Date.now() - 2 * DAY_MS);
      await finishedCommute(cast, Date.now() - DAY_MS);
      await open('/history');
      await see('home.rideAgain');
    },
  },
  {
    name: 'history-empty',
    as: 'nusrat',
    async play({ open, see }) {
      await open('/history');
      await see('history.noneTitle');
    },
  },
  {
    name: 'history-offline',
    as: 'nusrat',
    async play({ open, see, tap, goOffline }) {
      await open('/');
      await see('home.noRides');
      await goOffline();
      await tap('common.tabs.history');
      await see('common.offlineHint');
    },
  },
];
