import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/boxes';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { LEGAL_PAGES } from '@/domain/legal';

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <Text type="caption" tone="muted">
        {t('signIn.agreement')}
      </Text>
      <Row wraps>
        {LEGAL_PAGES.map((page) => (
          <Chip
            key={page}
            label={t(`legal.${page}.title`)}
            onPress={() => router.push(`/legal/${page}`)}
          />
        ))}
      </Row>
    </Column>
  );
}
