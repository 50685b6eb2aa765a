// `npm run publish-help -- <project id>`, with that project's admin credentials.
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { HELP_ARTICLES } from '@/constants/help';

import { publishHelp } from './help-publisher';

async function publishTo(projectId: string | undefined): Promise<void> {
  if (!projectId) throw new Error('Usage: npm run publish-help -- <project id>');
  await publishHelp(getFirestore(initializeApp({ projectId })), HELP_ARTICLES);
  console.log(`Published ${HELP_ARTICLES.length} articles to ${projectId}.`);
}

publishTo(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
