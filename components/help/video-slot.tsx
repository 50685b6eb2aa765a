import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/boxes';
import { HeroCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';

export function VideoSlot(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('help.videos')}>
      <HeroCard>
        <Column style={styles.poster}>
          <Icon name="videocam-outline" tone="accent" size={36} />
          <Badge tone="accent" label={t('help.comingSoon')} />
        </Column>
      </HeroCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  poster: { alignItems: 'center' },
});
