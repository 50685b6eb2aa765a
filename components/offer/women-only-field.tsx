import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { mayRideWomenOnly } from '@/domain/ride-rules/allowed';
import { useUser } from '@/hooks/use-profile';

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  detail: string;
};

/** A switch for a woman, the way to it for someone who has not said, and nothing for anyone else. */
export function WomenOnlyField<Values extends FieldValues, Output>({
  control,
  name,
  detail,
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { value, onChange } = useController({ control, name }).field;
  const title = t('plan.womenOnly');

  if (mayRideWomenOnly(user)) {
    return (
      <SwitchRow icon="woman" title={title} detail={detail} value={value} onChange={onChange} />
    );
  }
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
