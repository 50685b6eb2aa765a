import type { Locale } from './locale';

export const HELP_TOPICS = ['rides', 'fares', 'safety', 'guides'] as const;
export type HelpTopic = (typeof HELP_TOPICS)[number];

export type HelpArticle = {
  id: string;
  /** The same in every language of one article. */
  slug: string;
  topic: HelpTopic;
  locale: Locale;
  title: string;
  bodyMarkdown: string;
  videoUrl: string | null;
  order: number;
};

/** Each article once and in order: in the reader's language, or else in English. */
export function articlesIn(locale: Locale, articles: HelpArticle[]): HelpArticle[] {
  const translated = articles.filter((article) => article.locale === locale);
  const untranslated = articles.filter(
    (article) => article.locale === 'en' && !translated.some(({ slug }) => slug === article.slug),
  );
  return [...translated, ...untranslated].sort((a, b) => a.order - b.order);
}
