import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ErrorBanner } from '@/components/ui/error-banner';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { COLOR } from '@/constants/palette';
import type { Pin } from '@/domain/point';
import { useLocate } from '@/hooks/use-current-point';
import { usePointLabel } from '@/hooks/use-point-label';
import { useRecentPlaces } from '@/hooks/use-recent-places';

type Props = { onPick: (pin: Pin) => void };

export function CurrentLocationRow({ onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const labelOf = usePointLabel();
  const locate = useLocate();

  return (
    <>
      <ListRow
        icon="locate"
        tone="info"
        title={t('places.current')}
        trailing={locate.isPending ? <ActivityIndicator color={COLOR.info} /> : undefined}
        onPress={() =>
          locate.mutate(undefined, { onSuccess: (at) => onPick({ ...at, label: labelOf(at) }) })
        }
      />
      <ErrorBanner error={locate.error} />
    </>
  );
}

export function RecentPlaces({ onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const { recents } = useRecentPlaces();
  if (recents.length === 0) return null;

  return (
    <Section title={t('places.recent')}>
      {recents.map((pin) => (
        <ListRow
          key={pin.label}
          icon="time"
          tone="muted"
          title={pin.label}
          onPress={() => onPick(pin)}
        />
      ))}
    </Section>
  );
}
