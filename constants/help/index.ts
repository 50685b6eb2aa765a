import { HELP_TOPICS, type HelpArticle, type HelpTopic } from '@/domain/help';
import { type Locale, LOCALES } from '@/domain/locale';

import { fares as bnFares } from './bn/fares';
import { guides as bnGuides } from './bn/guides';
import { rides as bnRides } from './bn/rides';
import { safety as bnSafety } from './bn/safety';
import { fares } from './en/fares';
import { guides } from './en/guides';
import { rides } from './en/rides';
import { safety } from './en/safety';

/** A topic's articles by slug, in the order shown. `body` is Markdown. */
type Articles = Record<string, { title: string; body: string } | undefined>;

const SOURCE: Record<HelpTopic, Record<Locale, Articles>> = {
  rides: { en: rides, bn: bnRides },
  fares: { en: fares, bn: bnFares },
  safety: { en: safety, bn: bnSafety },
  guides: { en: guides, bn: bnGuides },
};

/** English sets the slugs and their order. */
function articlesOf(topic: HelpTopic, locale: Locale): HelpArticle[] {
  return Object.keys(SOURCE[topic].en).flatMap((slug, order) => {
    const article = SOURCE[topic][locale][slug];
    if (!article) return [];
    const { title, body } = article;
    const id = `${topic}-${slug}-${locale}`;
    return { id, slug, topic, locale, title, bodyMarkdown: body, videoUrl: null, order };
  });
}

/** What `npm run publish-help` publishes, and what the app shows until it has heard from the server. */
export const HELP_ARTICLES = HELP_TOPICS.flatMap((topic) =>
  LOCALES.flatMap((locale) => articlesOf(topic, locale)),
);
