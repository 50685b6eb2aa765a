import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SupportRow } from '@/components/settings/support-row';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { LEGAL_PAGES } from '@/domain/legal';

/** Outside the guarded groups, so that it can be read before signing up. */
export default function LegalScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ page: string }>();
  const page = LEGAL_PAGES.find((name) => name === params.page);
  if (!page) return <Redirect href="/legal/terms" />;

  const sections = Object.values(t(`legal.${page}.sections`, { returnObjects: true }));
  return (
    <Screen title={t(`legal.${page}.title`)}>
      {sections.map(({ heading, body }) => (
        <Card key={heading}>
          <Text type="header" tone="accent" role="heading">
            {heading}
          </Text>
          <Text>{body}</Text>
        </Card>
      ))}
      <SupportRow />
    </Screen>
  );
}
