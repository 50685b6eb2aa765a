import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { LANGUAGE_NAME } from '@/constants/translations';
import { useChooseLocale, useLocale } from '@/hooks/use-locale';

/** Names the other language in that language, for someone who cannot read this one. */
export function LanguageSwitch(): ReactNode {
  const other = useLocale() === 'bn' ? 'en' : 'bn';
  const chooseLocale = useChooseLocale();
  return <Chip icon="language" label={LANGUAGE_NAME[other]} onPress={() => chooseLocale(other)} />;
}
