import { HELP_ARTICLES } from '@/constants/help';
import { articlesIn, type HelpTopic } from '@/domain/help';
import { paths } from '@/domain/paths';

import { db } from '../../functions/dev-server';
import type { Scene } from '../scene';

function topicScene(topic: HelpTopic, openSlug: string): Scene {
  return {
    name: `help-${topic}`,
    as: 'nusrat',
    isLong: true,
    async play({ open, page, locale }) {
      const [{ title }] = articlesIn(locale, HELP_ARTICLES).filter(({ slug }) => slug === openSlug);
      await open(`/help/${topic}`);
      await page.getByLabel(title).click();
    },
  };
}

export const helpScenes: Scene[] = [
  {
    name: 'help',
    as: 'nusrat',
    async play({ open, see }) {
      await open('/help');
      await see('help.intro');
    },
  },
  topicScene('rides', 'matching'),
  topicScene('fares', 'example'),
  topicScene('safety', 'sosOffline'),
  topicScene('guides', 'booking'),
  {
    name: 'subscription',
    as: 'nusrat',
    async play({ open, see }) {
      await open('/subscription');
      await see('subscription.noAdsDetail');
    },
  },
  {
    name: 'subscription-unconfirmed',
    as: 'nusrat',
    async play({ open, see, tap, goOffline }) {
      await open('/subscription');
      await see('subscription.noAdsDetail');
      await goOffline();
      await tap('subscription.buy');
      await see('subscription.outcomes.unconfirmed');
    },
  },
  {
    name: 'subscription-nothing-to-restore',
    as: 'nusrat',
    async play({ open, see, tap }) {
      await open('/subscription');
      await tap('subscription.restore');
      await see('subscription.outcomes.nothingToRestore');
    },
  },
  {
    name: 'subscription-active',
    as: 'farhana',
    async play({ open, see }) {
      await open('/subscription');
      await see('subscription.active');
    },
  },
  {
    name: 'crash',
    as: 'nusrat',
    async play({ open, see, locale }) {
      // React cannot draw an object as a title.
      await db.collection(paths.helpArticles).add({ ...HELP_ARTICLES[0], locale, title: {} });
      await open('/help/rides');
      await see('crash.title');
    },
  },
];
