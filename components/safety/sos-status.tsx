import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/palette';
import type { KnownSos, SosStage } from '@/domain/raised-sos';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTextFromPhone } from '@/hooks/use-sos';

const LOOK: Record<SosStage, { tone: Tone; icon: IconName; needsOwnSms?: true }> = {
  ready: { tone: 'info', icon: 'shield' },
  sending: { tone: 'info', icon: 'paper-plane' },
  sent: { tone: 'good', icon: 'checkmark-circle' },
  failed: { tone: 'waiting', icon: 'alert-circle', needsOwnSms: true },
  unconfirmed: { tone: 'waiting', icon: 'alert-circle', needsOwnSms: true },
  sendingSafe: { tone: 'info', icon: 'paper-plane' },
  safe: { tone: 'good', icon: 'shield-checkmark' },
  safeUntold: { tone: 'waiting', icon: 'shield-checkmark', needsOwnSms: true },
};

export function SosStatus({ sos, stage }: { sos: KnownSos | null; stage: SosStage }): ReactNode {
  const { t } = useTranslation();
  const textFromPhone = useTextFromPhone();
  const { tone, icon, needsOwnSms } = LOOK[stage];
  const title = t(`sos.stage.${stage}.title`);
  useAnnouncement(title);

  return (
    <Card tone={tone}>
      <Column accessible role="alert" aria-live="assertive">
        <Row>
          <Icon name={icon} tone={tone} size={26} />
          <Column fills>
            <Text type="title">{title}</Text>
          </Column>
        </Row>
        <Text>{t(`sos.stage.${stage}.hint`)}</Text>
      </Column>
      {sos && needsOwnSms && (
        <Button label={t('sos.textFromPhone')} onPress={() => textFromPhone.mutate(sos)} />
      )}
      <ErrorBanner error={textFromPhone.error} />
    </Card>
  );
}
