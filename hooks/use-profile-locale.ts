import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from './use-is-online';
import { useLocale } from './use-locale';
import { useSaveProfile, useUser } from './use-profile';

/** Copies this phone's language to the profile. It ignores changes to the profile, or two phones would fight over it. */
export function useProfileLocale(): void {
  const locale = useLocale();
  const isOnline = useIsOnline();
  const user = useUser();
  const saveProfile = useSaveProfile();

  const copy = useEffectEvent(() => {
    if (user.locale !== locale || saveProfile.isPending) saveProfile.mutate({ locale });
  });
  useEffect(() => {
    if (isOnline) copy();
  }, [locale, isOnline]);
}
