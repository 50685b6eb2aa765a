import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, SideBySide } from '@/components/ui/boxes';
import { HeroCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useBalance } from '@/hooks/use-balance';
import { formatTaka } from '@/utils/format';

const SIDES = ['owes', 'owed'] as const;

export function BalanceCard(): ReactNode {
  const { t } = useTranslation();
  const balance = useBalance().data;
  const amountOf = (side: (typeof SIDES)[number]): string =>
    balance ? formatTaka(t, balance[side]) : '–';

  return (
    <HeroCard>
      <SideBySide>
        {SIDES.map((side) => (
          <Column
            key={side}
            gap="none"
            accessible
            role="summary"
            aria-label={`${t(`history.${side}`)}: ${amountOf(side)}`}
          >
            <Text type="label" tone="accent">
              {t(`history.${side}`)}
            </Text>
            <Text type="narrowQuestion">{amountOf(side)}</Text>
          </Column>
        ))}
      </SideBySide>
    </HeroCard>
  );
}
