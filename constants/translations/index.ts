import type { Locale } from '@/domain/locale';

import { bn } from './bn';
import { en } from './en';

/** English sets the keys. Each Bangla group is typed by its English twin, so a missing translation fails the type check. */
export const WORDS = { en, bn };

export const LANGUAGE_NAME: Record<Locale, string> = { bn: 'বাংলা', en: 'English' };
