// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { WORDS } from '@/constants/translations';
import { createTranslator } from '@/domain/translator';

export const translator = createTranslator(WORDS);
