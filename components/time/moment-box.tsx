import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TimePicker } from '@/components/handed-views';
import { PickerBox } from '@/components/ui/picker-box';
import { type Instant, MINUTE_MS } from '@/domain/time';
import { useNow } from '@/hooks/use-now';
import { formatMoment } from '@/utils/format';

type Props = { label: string; value: Instant; invalid: boolean; onChange: (at: Instant) => void };

/** Shows a date and time, and opens the system's picker. */
export function MomentBox({ label, value, invalid, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [isPicking, setPicking] = useState(false);

  const pick = (at: Instant): void => {
    setPicking(false);
    onChange(at - (at % MINUTE_MS));
  };

  return (
    <>
      <PickerBox
        label={label}
        icon="calendar"
        value={formatMoment(t, value, now)}
        invalid={invalid}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <TimePicker
          title={label}
          value={value}
          earliest={now}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
