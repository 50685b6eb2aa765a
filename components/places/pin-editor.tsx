import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MapView } from '@/components/handed-views';
import { DHAKA_VIEW } from '@/components/map/dhaka';
import { Column } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { ScreenFrame } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { isInBangladesh } from '@/domain/bangladesh';
import { metresBetween } from '@/domain/geo';
import { labelSchema } from '@/domain/pin';
import type { Pin, Point } from '@/domain/point';
import { useCurrentPoint } from '@/hooks/use-current-point';
import { usePointLabel } from '@/hooks/use-point-label';

/** A pin nudged by less than this is still at the same place, and keeps its name. */
const SAME_PLACE_M = 500;

type Props = { start: Pin | null; route?: Point[]; onPick: (pin: Pin) => void; onBack: () => void };

export function PinEditor({ start, route, onPick, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const labelOf = usePointLabel();
  const here = useCurrentPoint();
  const [point, setPoint] = useState<Point | null>(start);
  const form = useForm({
    resolver: zodResolver(z.object({ label: labelSchema })),
    defaultValues: { label: start?.label ?? '' },
  });
  const hasTypedLabel = form.formState.isDirty;
  const centre = start ?? here;
  const isOutside = point !== null && !isInBangladesh(point);

  const movePin = (to: Point): void => {
    setPoint(to);
    const isNudged = start !== null && metresBetween(start, to) < SAME_PLACE_M;
    if (!hasTypedLabel) form.reset({ label: isNudged ? start.label : labelOf(to) });
  };

  const footer = (
    <>
      <Text tone={isOutside ? 'bad' : 'muted'}>
        {isOutside ? t('refusals.outside_bangladesh') : t('places.pinHint')}
      </Text>
      <TextField
        control={form.control}
        name="label"
        icon="pencil"
        label={t('places.label')}
        hint={t('places.labelHint')}
      />
      <Button
        label={t('places.use')}
        disabled={point === null || isOutside}
        onPress={form.handleSubmit(({ label }) => point && onPick({ ...point, label }))}
      />
    </>
  );

  return (
    <ScreenFrame title={t('places.onMap')} onBack={onBack} footer={footer}>
      <Column fills>
        <MapView
          focus={centre ? [centre] : DHAKA_VIEW}
          route={route}
          pins={point ? [{ lat: point.lat, lng: point.lng, id: 'pin', kind: 'start' }] : []}
          onPress={movePin}
        />
      </Column>
    </ScreenFrame>
  );
}
