import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WindowField } from '@/components/find/window-field';
import { WomenOnlyField } from '@/components/offer/women-only-field';
import { PlaceField } from '@/components/places/place-field';
import { Column } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { BLANK_FIND_FORM, findFormSchema } from '@/domain/find-form';
import { journeySchema } from '@/domain/search/journey';
import { useJsonParam } from '@/hooks/use-json-param';
import { resultsLink } from '@/utils/links';

export default function FindScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(findFormSchema),
    defaultValues: useJsonParam('journey', journeySchema) ?? BLANK_FIND_FORM,
  });
  const search = handleSubmit((journey) => router.navigate(resultsLink(journey)));

  return (
    <Screen
      title={t('find.title')}
      footer={<Button icon="search" label={t('find.search')} onPress={search} />}
    >
      <Column gap="none">
        <PlaceField
          control={control}
          name="pickup"
          otherEnd="drop"
          icon="ellipse-outline"
          label={t('plan.pickup')}
        />
        <PlaceField control={control} name="drop" icon="location" label={t('plan.destination')} />
        <WindowField control={control} />
      </Column>
      <WomenOnlyField control={control} name="womenOnly" detail={t('find.womenOnlyHint')} />
    </Screen>
  );
}
