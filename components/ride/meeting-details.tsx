import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormSheet } from '@/components/ui/form-sheet';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { EDIT_MEETING } from '@/domain/calls/rides';
import { type MeetingNote, meetingNoteSchema } from '@/domain/meeting';
import type { Ride } from '@/domain/ride';
import { canEditMeeting } from '@/domain/ride-rules/allowed';
import { useCall } from '@/hooks/use-call';
import { useUser } from '@/hooks/use-profile';

type Props = { ride: Ride; meeting: MeetingNote };

function MeetingSheet({ ride, meeting, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const edit = useCall(EDIT_MEETING);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(meetingNoteSchema),
    defaultValues: { note: meeting.note, plate: meeting.plate },
  });

  return (
    <FormSheet
      title={t('ride.meeting')}
      isDirty={formState.isDirty}
      progress={edit}
      onSave={handleSubmit((typed) =>
        edit.mutate({ rideId: ride.id, ...typed }, { onSuccess: onClose }),
      )}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="note"
        icon="flag"
        multiline
        label={t('hosting.note')}
        hint={t('hosting.noteHint')}
      />
      <TextField
        control={control}
        name="plate"
        icon="car"
        autoCorrect={false}
        label={t('hosting.plate')}
        hint={t('hosting.plateHint')}
      />
    </FormSheet>
  );
}

export function MeetingDetails({ ride, meeting }: Props): ReactNode {
  const { t } = useTranslation();
  const canEdit = useUser().id === ride.hostId && canEditMeeting(ride);
  const [isEditing, setEditing] = useState(false);
  const isBlank = meeting.note === '' && meeting.plate === '';
  if (isBlank && !canEdit) return null;

  return (
    <Section title={t('ride.meeting')}>
      {!isBlank && (
        <Card>
          {meeting.note !== '' && <Text>{meeting.note}</Text>}
          {meeting.plate !== '' && (
            <Row>
              <Badge tone="plain" icon="car" label={meeting.plate} />
            </Row>
          )}
        </Card>
      )}
      {canEdit && (
        <Button
          kind="secondary"
          compact
          label={isBlank ? t('hosting.addMeeting') : t('hosting.editMeeting')}
          onPress={() => setEditing(true)}
        />
      )}
      {isEditing && (
        <MeetingSheet ride={ride} meeting={meeting} onClose={() => setEditing(false)} />
      )}
    </Section>
  );
}
