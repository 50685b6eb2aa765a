import { where } from 'firebase/firestore';

import type { HelpArticle, HelpTopic } from '@/domain/help';
import { paths } from '@/domain/paths';

import { querySource, type Source } from './sources';

/** A topic's published articles, in both languages. */
export function helpSource(topic: HelpTopic): Source<HelpArticle[]> {
  return querySource(paths.helpArticles, topic, [where('topic', '==', topic)]);
}
