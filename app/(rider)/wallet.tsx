import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { ErrorBanner } from '@/components/ui/error-banner';
import { goBack } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { type Wallet, WALLET_PROVIDERS } from '@/domain/user';
import { walletSchema } from '@/domain/wallet';
import { useSaveProfile, useUser } from '@/hooks/use-profile';

export default function WalletScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const saveProfile = useSaveProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(walletSchema),
    defaultValues: user.wallet ?? { provider: WALLET_PROVIDERS[0], number: '' },
  });
  const save = (wallet: Wallet | null): void =>
    saveProfile.mutate({ wallet }, { onSuccess: goBack });

  const footer = (
    <>
      <ErrorBanner error={saveProfile.error} />
      <Button label={t('common.save')} busy={saveProfile.isPending} onPress={handleSubmit(save)} />
    </>
  );

  return (
    <Screen title={t('wallet.title')} footer={footer}>
      <Text tone="muted">{t('wallet.intro')}</Text>
      <Controller
        control={control}
        name="provider"
        render={({ field }) => (
          <Row wraps>
            {WALLET_PROVIDERS.map((provider) => (
              <Chip
                key={provider}
                role="radio"
                label={t(`wallet.providers.${provider}`)}
                chosen={provider === field.value}
                onPress={() => field.onChange(provider)}
              />
            ))}
          </Row>
        )}
      />
      <TextField
        control={control}
        name="number"
        icon="wallet"
        inputMode="tel"
        large
        label={t('wallet.number')}
        hint={t('wallet.numberHint')}
      />
      {user.wallet && (
        <Button
          kind="destructive"
          compact
          label={t('wallet.remove')}
          disabled={saveProfile.isPending}
          onPress={() => save(null)}
        />
      )}
      <DiscardGuard when={formState.isDirty && (saveProfile.isIdle || saveProfile.isError)} />
    </Screen>
  );
}
