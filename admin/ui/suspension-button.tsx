import type { ReactNode } from 'react';

import { SET_SUSPENSION } from '@/domain/calls/console';
import { toLocalPhone } from '@/domain/phone';

import { ConfirmButton } from './confirm-button';
import { useChange } from '../hooks/use-change';
import { useWords } from '../hooks/use-words';

type Props = { phone: string; name?: string; isSuspended: boolean };

export function SuspensionButton({ phone, name, isSuspended }: Props): ReactNode {
  const { t } = useWords();
  const setSuspension = useChange(SET_SUSPENSION);
  const verb = isSuspended ? 'restore' : 'suspend';

  return (
    <ConfirmButton
      // If another operator gets there first, an open question goes away and does not turn into its opposite.
      key={verb}
      kind={isSuspended ? 'secondary' : 'destructive'}
      label={t(`console:suspension.${verb}`)}
      question={t(`console:suspension.${verb}Question`, { who: name || toLocalPhone(phone) })}
      warning={t(`console:suspension.${verb}Warning`)}
      onConfirm={() => setSuspension.mutateAsync({ phone, isSuspended: !isSuspended })}
    />
  );
}
