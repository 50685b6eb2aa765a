import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionWarnings } from '@/components/settings/deletion-warnings';
import { Banner } from '@/components/ui/banner';
import { Column } from '@/components/ui/boxes';
import { Card } from '@/components/ui/card';
import { ConfirmButton } from '@/components/ui/confirm-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { DELETE_ACCOUNT } from '@/domain/calls/account';
import { isRefusal } from '@/domain/refusal';
import { useCall } from '@/hooks/use-call';
import { useRidesAhead } from '@/hooks/use-ride';
import { useSignOutWhenDeleted } from '@/hooks/use-sign-out';

const CONSEQUENCES = ['goes', 'rides', 'stays'] as const;

export default function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const isTravelling = useRidesAhead().data?.some(({ phase }) => phase === 'travelling');
  const deletion = useCall(DELETE_ACCOUNT);
  // When the first reply is lost, the retry finds the account already gone.
  useSignOutWhenDeleted(deletion.isSuccess || isRefusal(deletion.error, 'signed_out'));

  return (
    <Screen
      title={t('deleteAccount.title')}
      footer={
        <ConfirmButton
          kind="destructive"
          label={t('deleteAccount.start')}
          disabled={isTravelling}
          question={{
            title: t('deleteAccount.confirmTitle'),
            message: t('deleteAccount.confirmMessage'),
            confirmLabel: t('deleteAccount.confirm'),
            destructive: true,
          }}
          action={deletion}
          input={{}}
        />
      }
    >
      {isTravelling && (
        <Banner tone="bad" icon="navigate" message={t('refusals.still_travelling')} />
      )}
      <DeletionWarnings />
      <Card>
        {CONSEQUENCES.map((topic) => (
          <Column key={topic} gap="none">
            <Text type="strong" role="heading">
              {t(`deleteAccount.${topic}Title`)}
            </Text>
            <Text tone="muted">{t(`deleteAccount.${topic}`)}</Text>
          </Column>
        ))}
      </Card>
    </Screen>
  );
}
