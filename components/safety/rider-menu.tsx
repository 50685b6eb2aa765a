import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import type { NamedRider } from '@/domain/block';

import { BlockRow } from './block-row';
import { ReportSheet } from './report-sheet';

type Props = { rideId: string; rider: NamedRider };

/** Its sheet opens on top of the menu, as iOS cannot present one sheet while it dismisses another. */
function ReportRow(props: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="flag"
        tone="waiting"
        title={t('reporting.report')}
        detail={t('reporting.reportHint')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ReportSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

export function RiderMenu({ rideId, rider }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('blocking.menu', { name: rider.name })}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={rider.name} onClose={() => setOpen(false)}>
          <ReportRow rideId={rideId} rider={rider} />
          <BlockRow rider={rider} />
        </Sheet>
      )}
    </>
  );
}
