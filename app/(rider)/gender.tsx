import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SupportRow } from '@/components/settings/support-row';
import { Banner } from '@/components/ui/banner';
import { Row } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { DECLARE_GENDER } from '@/domain/calls/identity';
import { type Gender, GENDERS } from '@/domain/user';
import { useCall } from '@/hooks/use-call';
import { useUser } from '@/hooks/use-profile';

export default function GenderScreen(): ReactNode {
  const { t } = useTranslation();
  const declared = useUser().gender;
  const [chosen, choose] = useState<Gender | null>(null);
  const declaration = useCall(DECLARE_GENDER);

  if (declared) {
    return (
      <Screen title={t('gender.title')}>
        <HeroCard>
          <Text type="title">
            {t('gender.selfDeclared', { gender: t(`gender.names.${declared}`) })}
          </Text>
          <Text tone="muted">{t('gender.fixed')}</Text>
        </HeroCard>
        <SupportRow />
        <Text tone="muted">{t('gender.unchecked')}</Text>
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorBanner error={declaration.error} />
      <Button
        label={t('common.save')}
        busy={declaration.isPending}
        disabled={chosen === null}
        onPress={() => chosen && declaration.mutate({ gender: chosen })}
      />
    </>
  );
  return (
    <Screen title={t('gender.title')} footer={footer}>
      <Text>{t('gender.about')}</Text>
      <Row wraps role="radiogroup" aria-label={t('gender.title')}>
        {GENDERS.map((gender) => (
          <Chip
            key={gender}
            role="radio"
            icon={gender === chosen ? 'radio-button-on' : 'radio-button-off'}
            label={t(`gender.names.${gender}`)}
            chosen={gender === chosen}
            onPress={() => choose(gender)}
          />
        ))}
      </Row>
      <Banner tone="waiting" icon="lock-closed" message={t('gender.once')} />
      <Text tone="muted">{t('gender.unchecked')}</Text>
    </Screen>
  );
}
