// Only the entries import this file.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { DHAKA_TIME_ZONE } from '@/domain/dhaka-time';
import { useLocale } from '@/hooks/use-locale';

import type { TimePickerProps } from './time-picker-props';

/** Android has no combined picker, so it asks for the date and then the time. */
function AndroidTimePicker({ value, earliest, onPick, onClose }: TimePickerProps): ReactNode {
  const ask = useEffectEvent(() => {
    const shared = { timeZoneName: DHAKA_TIME_ZONE, onDismiss: onClose, onError: onClose };
    DateTimePickerAndroid.open({
      ...shared,
      mode: 'date',
      value: new Date(value),
      minimumDate: new Date(earliest),
      onValueChange: (_dayEvent, day) =>
        DateTimePickerAndroid.open({
          ...shared,
          mode: 'time',
          value: day,
          onValueChange: (_timeEvent, picked) => onPick(picked.getTime()),
        }),
    });
  });

  useEffect(() => ask(), []);
  return null;
}

function IosTimePicker({ title, value, earliest, onPick, onClose }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [shown, setShown] = useState(value);
  const done = <Button label={t('common.done')} onPress={() => onPick(shown)} />;

  return (
    <Sheet title={title} onClose={onClose} footer={done}>
      <DateTimePicker
        mode="datetime"
        display="spinner"
        themeVariant="dark"
        locale={locale}
        timeZoneName={DHAKA_TIME_ZONE}
        value={new Date(shown)}
        minimumDate={new Date(earliest)}
        onValueChange={(_event, picked) => setShown(picked.getTime())}
      />
    </Sheet>
  );
}

export const NativeTimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
