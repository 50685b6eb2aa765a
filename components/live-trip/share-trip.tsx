import { router } from 'expo-router';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useContacts } from '@/hooks/use-contacts';
import { type LinkAction, useTripLink } from '@/hooks/use-trip-link';

type ActionProps = Pick<ComponentProps<typeof Button>, 'busy' | 'disabled' | 'onPress'>;

function ShareSheet({ rideId, onClose }: { rideId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const trusted = useContacts().data?.filter(({ isTrusted }) => isTrusted) ?? [];
  const link = useTripLink(rideId, trusted);
  const names = trusted.map(({ name }) => name).join(', ');

  const does = (action: LinkAction): ActionProps => ({
    busy: link.isPending && link.variables === action,
    disabled: link.isPending,
    onPress: () => link.mutate(action),
  });

  function chooseTrusted(): void {
    onClose();
    router.push('/contacts');
  }

  const outcome = (
    <>
      <ErrorBanner error={link.error} />
      {link.data === 'notTexted' ? (
        <Banner tone="waiting" icon="alert-circle" message={t('tripLink.notTexted')} />
      ) : (
        link.data && (
          <Banner tone="good" icon="checkmark-circle" message={t(`tripLink.${link.data}`)} />
        )
      )}
    </>
  );

  return (
    <Sheet title={t('tripLink.title')} onClose={onClose} footer={outcome}>
      <Text tone="muted">{t('tripLink.intro')}</Text>
      {trusted.length > 0 ? (
        <Button icon="chatbubble" label={t('tripLink.text', { names })} {...does('text')} />
      ) : (
        <Button icon="person-add" label={t('tripLink.chooseTrusted')} onPress={chooseTrusted} />
      )}
      <Button kind="secondary" icon="share-social" label={t('tripLink.share')} {...does('share')} />
      <Button kind="secondary" icon="copy" label={t('tripLink.copy')} {...does('copy')} />
      <Button kind="link" label={t('tripLink.revoke')} {...does('revoke')} />
    </Sheet>
  );
}

export function ShareTripButton({ rideId }: { rideId: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        icon="share-social"
        label={t('tripLink.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ShareSheet rideId={rideId} onClose={() => setOpen(false)} />}
    </>
  );
}
