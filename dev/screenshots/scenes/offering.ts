import { suggestedDeparture } from '@/domain/commute';
import { DAY_MS, type Instant } from '@/domain/time';
import { offerLink } from '@/utils/links';

import { pinAt } from '../../seed/places';
import { savePlace } from '../../seed/riders';
import type { Scene, Stage } from '../scene';

async function openFilledOffer({ open, locale }: Stage, departAt: Instant | null): Promise<void> {
  const pins = ['Mirpur 10', 'Agargaon', 'Gulshan 1'].map((name) => pinAt(name, locale));
  await open(offerLink({ pins, departAt }));
}

async function saveHomeAndWork({ cast, locale }: Stage): Promise<void> {
  await savePlace(cast.nusrat, 'home', pinAt('Shewrapara', locale));
  await savePlace(cast.nusrat, 'work', pinAt('Mohakhali', locale));
}

export const offeringScenes: Scene[] = [
  {
    name: 'offer',
    as: 'nusrat',
    async play(stage) {
      await openFilledOffer(stage, null);
      await stage.see('offer.via');
    },
  },
  {
    name: 'offer-repeat',
    as: 'nusrat',
    isLong: true,
    async play(stage) {
      await openFilledOffer(stage, suggestedDeparture(Date.now() + DAY_MS));
      await stage.tap('offer.repeat');
      await stage.tap('offer.moreSeats');
      await stage.see('offer.days');
    },
  },
  {
    name: 'offer-errors',
    as: 'tanvir',
    isLong: true,
    async play({ open, tap, see }) {
      await open(offerLink({ departAt: suggestedDeparture(Date.now() + 8 * DAY_MS) }));
      await tap('offer.post');
      await see('offer.checkAbove');
    },
  },
  {
    name: 'offer-unverified',
    as: 'sadia',
    async play({ open, see }) {
      await open('/offer');
      await see('offer.blockedTitle');
    },
  },
  {
    name: 'offer-queued',
    as: 'tanvir',
    async play(stage) {
      await openFilledOffer(stage, null);
      await stage.see('offer.via');
      await stage.goOffline();
      await stage.tap('offer.post');
      await stage.see('home.waitingHint');
    },
  },
  {
    name: 'place-picker',
    as: 'nusrat',
    async play(stage) {
      await saveHomeAndWork(stage);
      await stage.open('/offer');
      await stage.tap('plan.pickup');
      await stage.see('savedPlaces.work');
    },
  },
  {
    name: 'place-search',
    as: 'nusrat',
    async play({ open, tap, page, t, locale }) {
      await open('/offer');
      await tap('plan.pickup');
      await page.getByLabel(t('places.searchLabel')).fill({ en: 'mirpur', bn: 'মিরপুর' }[locale]);
      await page.getByText(pinAt('Mirpur 10', locale).label).first().waitFor();
    },
  },
  {
    name: 'place-pin',
    as: 'nusrat',
    async play(stage) {
      await openFilledOffer(stage, null);
      await stage.tap('plan.pickup');
      await stage.tap('places.adjust');
      await stage.see('places.use');
    },
  },
  {
    name: 'saved-places',
    as: 'nusrat',
    async play(stage) {
      await saveHomeAndWork(stage);
      await stage.open('/saved-places');
      await stage.tap('savedPlaces.add');
      await stage.see('savedPlaces.nameHint');
    },
  },
];
