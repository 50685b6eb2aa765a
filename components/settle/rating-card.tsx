import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RiderMenu } from '@/components/safety/rider-menu';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { ErrorBanner } from '@/components/ui/error-banner';
import { FieldFrame } from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { RATE_RIDER } from '@/domain/calls/settling';
import { MAX_STARS, type Rating, verdictSchema } from '@/domain/rating';
import { useCall } from '@/hooks/use-call';

const STARS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

type Props = { rideId: string; rider: { id: string; name: string } };

function StarRow({
  value,
  onChange,
}: {
  value: number;
  onChange: (stars: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="none" role="radiogroup">
      {STARS.map((count) => (
        <Tappable
          key={count}
          role="radio"
          aria-label={t('rate.stars', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          <Icon name={count <= value ? 'star' : 'star-outline'} tone="waiting" size={38} />
        </Tappable>
      ))}
    </Row>
  );
}

function RatingForm({ rideId, rider }: Props): ReactNode {
  const { t } = useTranslation();
  const rate = useCall(RATE_RIDER);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(verdictSchema),
    defaultValues: { stars: 0, comment: '' },
  });

  return (
    <Column gap="tight">
      <Controller
        control={control}
        name="stars"
        render={({ field, fieldState }) => (
          <FieldFrame label={t('rate.question')} problem={fieldState.error}>
            <StarRow value={field.value} onChange={field.onChange} />
          </FieldFrame>
        )}
      />
      <TextField control={control} name="comment" multiline label={t('rate.comment')} />
      <ErrorBanner error={rate.error} />
      <Button
        label={t('rate.submit')}
        busy={rate.isPending}
        onPress={handleSubmit((verdict) => rate.mutate({ rideId, riderId: rider.id, ...verdict }))}
      />
      <DiscardGuard when={formState.dirtyFields.comment === true && !rate.isSuccess} />
    </Column>
  );
}

export function RatingCard({ given, ...props }: Props & { given: Rating | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="wide">
        <Avatar name={props.rider.name} />
        <Column fills>
          <Text type="header">{props.rider.name}</Text>
        </Column>
        <RiderMenu {...props} />
      </Row>
      {given ? (
        <Row>
          <Badge tone="waiting" icon="star" label={t('rate.given', { count: given.stars })} />
        </Row>
      ) : (
        <RatingForm {...props} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  star: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
