import { HELP_ARTICLES } from '@/constants/help';
import { articlesIn, type HelpArticle, type HelpTopic } from '@/domain/help';
import { helpSource } from '@/services/help';

import { useLive } from './use-live';
import { useLocale } from './use-locale';

/** The published articles once they arrive, and the app's own copy until then, so help never waits for a network. */
export function useHelpArticles(topic: HelpTopic): HelpArticle[] {
  const locale = useLocale();
  const { data: published = [] } = useLive(helpSource(topic));
  const bundled = HELP_ARTICLES.filter((article) => article.topic === topic);
  return articlesIn(locale, published.length > 0 ? published : bundled);
}
