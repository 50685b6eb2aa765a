import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SideBySide } from '@/components/ui/boxes';
import { Chip } from '@/components/ui/chip';

type Props = { isNow: boolean; onNow: () => void; onLater: () => void };

export function NowOrLater({ isNow, onNow, onLater }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SideBySide>
      <Chip role="radio" icon="flash" label={t('plan.now')} chosen={isNow} onPress={onNow} />
      <Chip
        role="radio"
        icon="time"
        label={t('plan.later')}
        chosen={!isNow}
        onPress={() => isNow && onLater()}
      />
    </SideBySide>
  );
}
