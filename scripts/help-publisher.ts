import type { Firestore } from 'firebase-admin/firestore';

import type { HelpArticle } from '@/domain/help';
import { paths } from '@/domain/paths';

/** Makes `helpArticles` hold exactly these, in one batch, so that no reader sees half an edition. */
export async function publishHelp(db: Firestore, articles: HelpArticle[]): Promise<void> {
  const collection = db.collection(paths.helpArticles);
  const published = await collection.listDocuments();
  const withdrawn = published.filter(({ id }) => !articles.some((article) => article.id === id));

  const batch = db.batch();
  for (const article of articles) batch.set(collection.doc(article.id), article);
  for (const ref of withdrawn) batch.delete(ref);
  await batch.commit();
}
