import { Row } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { ReactNode } from 'react';

import { chargeStoreAccount } from '../stand-ins/billing';
import { useStandInChoices } from '../stand-ins/choices';
import type { FakePush } from '../stand-ins/push';

const PURCHASE_OUTCOMES = ['success', 'cancel', 'failure', 'pending'] as const;
const FACE_COUNTS = [0, 1, 2, null];

type Props = { push: FakePush; onClose: () => void };

export function DevMenu({ push, onClose }: Props): ReactNode {
  const choices = useStandInChoices();
  const messages = [...push.waiting.values(), ...push.shown].reverse();

  return (
    <Sheet title="Dev menu" onClose={onClose}>
      <Section title="The next purchase ends in">
        <Row wraps>
          {PURCHASE_OUTCOMES.map((purchase) => (
            <Chip
              key={purchase}
              role="radio"
              label={purchase}
              chosen={purchase === choices.purchase}
              onPress={() => useStandInChoices.setState({ purchase })}
            />
          ))}
        </Row>
        <Button
          kind="secondary"
          compact
          label={
            choices.bought?.status === 'active' ? 'Renew the plan' : 'Complete the pending purchase'
          }
          disabled={choices.bought === null}
          onPress={() => {
            onClose();
            chargeStoreAccount();
          }}
        />
      </Section>
      <Section title="Faces that the phone finds in a selfie">
        <Row wraps>
          {FACE_COUNTS.map((faceCount) => (
            <Chip
              key={String(faceCount)}
              role="radio"
              label={String(faceCount ?? 'detector fails')}
              chosen={faceCount === choices.faceCount}
              onPress={() => useStandInChoices.setState({ faceCount })}
            />
          ))}
        </Row>
      </Section>
      <Section title="Fire a push message, as if it were tapped">
        {messages.length === 0 && <Text tone="muted">No notice or reminder has come yet.</Text>}
        {messages.map((message, index) => (
          <ListRow
            key={index}
            icon="notifications"
            title={message.title}
            detail={message.body}
            onPress={() => {
              onClose();
              push.fire(message);
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
