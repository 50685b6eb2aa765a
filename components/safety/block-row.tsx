import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ErrorBanner } from '@/components/ui/error-banner';
import { ListRow } from '@/components/ui/list-row';
import { blockedId, type NamedRider } from '@/domain/block';
import { useBlockRider, useBlocks, useUnblockRider } from '@/hooks/use-blocks';

/** Blocks a rider after asking, or unblocks one who is blocked. */
export function BlockRow({ rider }: { rider: NamedRider }): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const isBlocked = useBlocks().data?.some((entry) => blockedId(entry) === rider.id);
  const block = useBlockRider();
  const unblock = useUnblockRider();
  const stopAsking = (): void => setAsking(false);

  return (
    <>
      {isBlocked ? (
        <ListRow
          icon="ban"
          tone="muted"
          title={t('blocking.unblock')}
          detail={t('blocking.blockedHint')}
          onPress={() => unblock.mutate(rider.id)}
        />
      ) : (
        <ListRow
          icon="ban"
          tone="bad"
          title={t('blocking.block')}
          detail={t('blocking.blockHint')}
          onPress={() => setAsking(true)}
        />
      )}
      <ErrorBanner error={unblock.error} />
      {isAsking && (
        <ConfirmSheet
          destructive
          title={t('blocking.confirmTitle', { name: rider.name })}
          message={t('blocking.confirmMessage')}
          confirmLabel={t('blocking.block')}
          progress={block}
          onConfirm={() => block.mutate(rider, { onSuccess: stopAsking })}
          onClose={stopAsking}
        />
      )}
    </>
  );
}
