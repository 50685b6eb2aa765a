import { estimateFare } from '@/domain/fare';
import { routeLengthM } from '@/domain/route';
import type { Journey } from '@/domain/search/journey';
import { findLink, joinLink, resultsLink } from '@/utils/links';

import { commuteUnderWay } from '../../seed/commute';
import { postOpenRides } from '../../seed/dhaka';
import { pinAt } from '../../seed/places';
import { postRide } from '../../seed/rides';
import type { Scene, Stage } from '../scene';

function toWork({ locale }: Stage): Journey {
  const [pickup, drop] = ['Shewrapara', 'Mohakhali'].map((name) => pinAt(name, locale));
  return { pickup, drop, window: null, womenOnly: false };
}

async function openFoundRide(stage: Stage): Promise<void> {
  const pins = ['Mirpur 10', 'Agargaon', 'Gulshan 1'].map((name) => pinAt(name, stage.locale));
  const fareTotal = estimateFare(routeLengthM(pins));
  const rideId = await postRide(stage.cast.tanvir, { pins, fareTotal });
  await stage.open(joinLink(rideId, toWork(stage)));
  await stage.see('joining.request');
}

export const findingScenes: Scene[] = [
  {
    name: 'find',
    as: 'nusrat',
    async play(stage) {
      await stage.open(findLink(toWork(stage)));
      await stage.tap('plan.later');
      await stage.see('find.to');
    },
  },
  {
    name: 'find-results',
    as: 'nusrat',
    async play(stage) {
      await postOpenRides(stage.cast, [10]);
      await stage.open(resultsLink(toWork(stage)));
      await stage.see('ride.verified');
    },
  },
  {
    name: 'find-nothing',
    as: 'nusrat',
    async play(stage) {
      await stage.open(resultsLink(toWork(stage)));
      await stage.see('find.noneTitle');
    },
  },
  { name: 'find-ride', as: 'nusrat', play: openFoundRide },
  {
    name: 'find-ride-stops',
    as: 'nusrat',
    async play(stage) {
      await openFoundRide(stage);
      await stage.tap('joining.changeStops');
      await stage.see('joining.stopsHint');
    },
  },
  {
    name: 'find-ride-gone',
    as: 'imran',
    async play(stage) {
      await stage.open(joinLink(await commuteUnderWay(stage.cast), toWork(stage)));
      await stage.see('joining.findAnother');
    },
  },
  {
    name: 'find-alert-set',
    as: 'nusrat',
    async play(stage) {
      await postOpenRides(stage.cast, [10]);
      await stage.open(resultsLink(toWork(stage)));
      await stage.tap('find.tellMe');
      await stage.page.getByText(stage.t('alerts.see')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'alerts',
    as: 'nusrat',
    async play(stage) {
      await stage.open(resultsLink(toWork(stage)));
      await stage.tap('find.tellMe');
      await stage.tap('alerts.see');
      await stage.page.getByLabel(stage.t('alerts.remove')).waitFor();
    },
  },
];
