import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import type { NamedRider } from '@/domain/block';

import { BlockRow } from './block-row';
import { ReportSheet } from './report-sheet';

type Props = { rideId: string; rider: NamedRider };

export function RiderMenu({ rideId, rider }: Props): ReactNode {
  const { t } = useTranslation();
  const [shown, show] = useState<'menu' | 'report' | null>(null);
  const close = (): void => show(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('blocking.menu', { name: rider.name })}
        onPress={() => show('menu')}
      />
      {shown === 'menu' && (
        <Sheet title={rider.name} onClose={close}>
          <ListRow
            icon="flag"
            tone="waiting"
            title={t('reporting.report')}
            detail={t('reporting.reportHint')}
            onPress={() => show('report')}
          />
          <BlockRow rider={rider} />
        </Sheet>
      )}
      {shown === 'report' && <ReportSheet rideId={rideId} rider={rider} onClose={close} />}
    </>
  );
}
