import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Overlay } from '@/components/ui/sheet';
import { TextBox } from '@/components/ui/text-box';
import type { Pin, Point } from '@/domain/point';
import { toCode } from '@/domain/typed-text';
import { useRecentPlaces } from '@/hooks/use-recent-places';
import { useSavedPlaces } from '@/hooks/use-saved-places';

import { PinEditor } from './pin-editor';
import { PlaceMatches } from './place-matches';
import { CurrentLocationRow, RecentPlaces } from './place-shortcuts';
import { savedPlaceLook } from './saved-place-look';

type Props = {
  title: string;
  value: Pin | null;
  route?: Point[];
  onPick: (pin: Pin) => void;
  onClose: () => void;
};

/** Needs neither the network nor the location permission. */
export function PlacePicker({ title, value, route, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { remember } = useRecentPlaces();
  const [typed, setTyped] = useState('');
  const [isOnMap, setOnMap] = useState(false);
  const query = useDeferredValue(typed.trim());
  const saved = (useSavedPlaces().data ?? [])
    .map((place) => ({ place, ...savedPlaceLook(t, place) }))
    .filter(({ place, title: name }) => toCode(name + place.label).includes(toCode(query)));

  const pick = ({ lat, lng, label }: Pin): void => {
    remember({ lat, lng, label });
    onPick({ lat, lng, label });
    onClose();
  };
  const leaveMap = (): void => setOnMap(false);

  return (
    <Overlay onClose={isOnMap ? leaveMap : onClose}>
      {isOnMap ? (
        <PinEditor start={value} route={route} onPick={pick} onBack={leaveMap} />
      ) : (
        <Screen title={title} onBack={onClose}>
          <TextBox
            label={t('places.searchLabel')}
            placeholder={t('places.searchPlaceholder')}
            icon="search"
            autoCorrect={false}
            returnKeyType="search"
            value={typed}
            onChangeText={setTyped}
          />
          {saved.map(({ place, ...look }) => (
            <ListRow key={place.id} {...look} detail={place.label} onPress={() => pick(place)} />
          ))}
          {query ? (
            <PlaceMatches typed={query} onPick={pick} />
          ) : (
            <CurrentLocationRow onPick={pick} />
          )}
          <ListRow
            icon="map"
            tone="info"
            title={value ? t('places.adjust') : t('places.onMap')}
            detail={value?.label}
            onPress={() => setOnMap(true)}
          />
          {query === '' && <RecentPlaces onPick={pick} />}
        </Screen>
      )}
    </Overlay>
  );
}
