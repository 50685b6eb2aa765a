import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { mayRideWomenOnly } from '@/domain/ride-rules/allowed';
import { useUser } from '@/hooks/use-profile';

type Props = { detail: string; value: boolean; onChange: (value: boolean) => void };

/** A switch for a woman, the way to it for someone who has not said, and nothing for anyone else. */
export function WomenOnlySwitch(props: Props): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const title = t('plan.womenOnly');

  if (mayRideWomenOnly(user)) return <SwitchRow icon="woman" title={title} {...props} />;
  if (user.gender !== null) return null;
  return (
    <ListRow
      icon="woman"
      title={title}
      detail={t('plan.womenOnlyLocked')}
      onPress={() => router.navigate('/gender')}
    />
  );
}
