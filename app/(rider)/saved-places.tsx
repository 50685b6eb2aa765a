import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { savedPlaceLook } from '@/components/places/saved-place-look';
import { SavedPlaceSheet } from '@/components/places/saved-place-sheet';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { hasOwnName, SAVED_PLACE_IDS, type SavedPlace } from '@/domain/saved-place';
import { useSavedPlaces } from '@/hooks/use-saved-places';

export default function SavedPlacesScreen(): ReactNode {
  const { t } = useTranslation();
  const places = useSavedPlaces();
  const [editedId, setEditedId] = useState<SavedPlace['id'] | null>(null);

  const savedAs = (id: string): SavedPlace | undefined =>
    places.data?.find((place) => place.id === id);
  const listedIds = SAVED_PLACE_IDS.filter((id) => !hasOwnName(id) || savedAs(id));
  const freeId = SAVED_PLACE_IDS.find((id) => !listedIds.includes(id));

  return (
    <Screen title={t('savedPlaces.title')}>
      <Text tone="muted">{t('savedPlaces.intro')}</Text>
      <Loaded of={places}>
        {() => (
          <>
            {listedIds.map((id) => (
              <ListRow
                key={id}
                {...savedPlaceLook(t, savedAs(id) ?? { id, name: '' })}
                detail={savedAs(id)?.label ?? t('savedPlaces.notSet')}
                onPress={() => setEditedId(id)}
              />
            ))}
            {freeId ? (
              <Button
                kind="secondary"
                icon="add"
                label={t('savedPlaces.add')}
                onPress={() => setEditedId(freeId)}
              />
            ) : (
              <Text tone="muted">{t('savedPlaces.full')}</Text>
            )}
          </>
        )}
      </Loaded>
      {editedId && (
        <SavedPlaceSheet
          id={editedId}
          saved={savedAs(editedId)}
          onClose={() => setEditedId(null)}
        />
      )}
    </Screen>
  );
}
