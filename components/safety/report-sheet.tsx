import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Row } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ErrorBanner } from '@/components/ui/error-banner';
import { FieldFrame } from '@/components/ui/field-frame';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { NamedRider } from '@/domain/block';
import { type Complaint, complaintSchema, REPORT_REASONS } from '@/domain/report';
import { useReport } from '@/hooks/use-report';

import { BlockRow } from './block-row';

function ReasonField({ control }: { control: Control<Complaint> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <FieldFrame label={t('reporting.reason')} problem={fieldState.error}>
      <Row wraps role="radiogroup">
        {REPORT_REASONS.map((reason) => (
          <Chip
            key={reason}
            role="radio"
            label={t(`reporting.reasons.${reason}`)}
            chosen={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

type Props = { rideId: string; rider: NamedRider; messageId?: string; onClose: () => void };

export function ReportSheet({ rideId, rider, messageId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const report = useReport({ rideId, riderId: rider.id, messageId: messageId ?? null });
  const { control, formState, handleSubmit } = useForm<Complaint>({
    resolver: zodResolver(complaintSchema),
    defaultValues: { details: '' },
  });
  const title = t('reporting.title', { name: rider.name });

  if (report.isSuccess) {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <Banner tone="good" icon="checkmark-circle" message={t('reporting.sent')} />
        <BlockRow rider={rider} />
      </Sheet>
    );
  }

  const send = handleSubmit((complaint) => report.mutate(complaint));
  const footer = (
    <>
      <ErrorBanner error={report.error} />
      <Button label={t('reporting.send')} busy={report.isPending} onPress={send} />
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} isDirty={formState.dirtyFields.details} footer={footer}>
      <Text tone="muted">{t('reporting.intro')}</Text>
      <ReasonField control={control} />
      <TextField
        multiline
        control={control}
        name="details"
        label={t('reporting.details')}
        hint={messageId && t('reporting.withMessage')}
      />
    </Sheet>
  );
}
