import { HELP_ARTICLES } from '@/constants/help';
import { publishHelp } from '@/scripts/help-publisher';

import { db } from '../functions/dev-server';

export function seedHelp(articles = HELP_ARTICLES): Promise<void> {
  return publishHelp(db, articles);
}
