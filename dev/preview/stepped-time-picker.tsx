import type { TimePickerProps } from '@/components/time/time-picker-props';
import { Row } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

const STEPS = { '1 d': DAY_MS, '1 h': HOUR_MS, '5 min': 5 * MINUTE_MS };

/** Stands in for the phone's picker, which has no web form. */
export function SteppedTimePicker({ title, value, onPick, onClose }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [at, setAt] = useState(value);
  const done = <Button label={t('common.done')} onPress={() => onPick(at)} />;

  return (
    <Sheet title={title} onClose={onClose} footer={done}>
      <Text type="header">{t('units.dateAndTime', { at })}</Text>
      {Object.entries(STEPS).map(([name, ms]) => (
        <Row key={name}>
          <Chip label={`− ${name}`} onPress={() => setAt(at - ms)} />
          <Chip label={`+ ${name}`} onPress={() => setAt(at + ms)} />
        </Row>
      ))}
    </Sheet>
  );
}
