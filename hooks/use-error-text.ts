import { useTranslation } from 'react-i18next';

import { toRefusal } from '@/domain/refusal';

export function useErrorText(error: Error | null): string | null {
  const { t } = useTranslation();
  if (!error) return null;
  const { reason, facts } = toRefusal(error);
  // A newer server may give a reason that this version of the app has no words for.
  return t([`refusals.${reason}`, 'refusals.unexpected'], { replace: facts });
}
