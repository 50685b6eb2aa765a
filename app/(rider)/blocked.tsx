import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorBanner } from '@/components/ui/error-banner';
import { LoadState } from '@/components/ui/loaded';
import { ListScreen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { type Block, blockedId } from '@/domain/block';
import { useBlocks, useUnblockRider } from '@/hooks/use-blocks';

function BlockedRider({ block }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const unblock = useUnblockRider();
  return (
    <Card>
      <Row gap="wide">
        <Avatar name={block.name} />
        <Column fills>
          <Text type="strong">{block.name}</Text>
        </Column>
        <Button
          compact
          kind="secondary"
          label={t('blocking.unblock')}
          spokenLabel={t('blocking.unblockName', { name: block.name })}
          busy={unblock.isPending}
          onPress={() => unblock.mutate(blockedId(block))}
        />
      </Row>
      <ErrorBanner error={unblock.error} />
    </Card>
  );
}

export default function BlockedScreen(): ReactNode {
  const { t } = useTranslation();
  const blocks = useBlocks();
  return (
    <ListScreen
      title={t('blocking.title')}
      list={{
        data: blocks.data,
        keyExtractor: blockedId,
        renderItem: ({ item }) => <BlockedRider block={item} />,
        ListHeaderComponent: <LoadState of={blocks} />,
        ListEmptyComponent: blocks.data && (
          <EmptyState icon="ban" title={t('blocking.noneTitle')} hint={t('blocking.noneHint')} />
        ),
      }}
    />
  );
}
