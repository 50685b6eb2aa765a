import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACE } from '@/constants/layout';
import { COLOR } from '@/constants/palette';
import type { RefusalReason } from '@/domain/refusal';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Column } from './boxes';
import { Text } from './text';

/** A form's error for one field. Its message is the refusal reason that the schema gave. */
export type FieldProblem = { message?: string };

type Props = { label: string; problem?: FieldProblem; hint?: string; children: ReactNode };

/** A label above a control, with room kept under it so that an error moves nothing. */
export function FieldFrame({ label, problem, hint, children }: Props): ReactNode {
  const { t } = useTranslation();
  const reason = problem?.message as RefusalReason | undefined;
  const error = reason ? t([`refusals.${reason}`, 'refusals.bad_request']) : null;
  useAnnouncement(error);

  return (
    <Column gap="tight">
      <Text type="label" tone="muted">
        {label}
      </Text>
      {children}
      <View style={styles.under} aria-live="polite">
        <Text type={error ? 'label' : 'caption'} tone={error ? 'bad' : 'muted'}>
          {error ?? hint}
        </Text>
      </View>
    </Column>
  );
}

export const FIELD_BOX: ViewStyle = {
  minHeight: BUTTON_HEIGHT,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.wide,
  paddingHorizontal: SPACE.wide,
  borderRadius: RADIUS.row,
  borderWidth: 1,
  borderColor: COLOR.outline,
  backgroundColor: COLOR.raised,
};

const styles = StyleSheet.create({
  under: { minHeight: 24, paddingBottom: SPACE.tight },
});
