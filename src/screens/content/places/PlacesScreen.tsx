import { useState } from 'react';
import { AsyncContent } from '../../../components/AsyncContent';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import {
  FloatingButton,
  FloatingButtonSpacer,
} from '../../../components/FloatingButton';
import { Screen } from '../../../components/Screen';
import { sortByLocation } from '../../../domain/geo/ranking';
import type { Place } from '../../../domain/places/place';
import { useReferenceData } from '../../../hooks/useDirectory';
import { useOrdering, usePosition } from '../../../hooks/useLocation';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { usePlatformAdapters } from '../../../platform/PlatformContext';
import { ClusterMap } from '../../common/ClusterMap';
import { LocationPrompt } from '../../common/LocationPrompt';
import { LastUpdated, OfflineBanner } from '../../common/OfflineBanner';
import { useBrowseAction } from '../../common/useBrowseAction';
import { PLACE_APPEARANCE, PlaceCard, PlaceRow } from './PlaceCard';

export function PlacesScreen({ navigation }: ScreenProps<'Places'>) {
  const { t, formatName } = useFormatter();
  const { MapView } = usePlatformAdapters();
  const dataset = useReferenceData('places');
  const ordering = useOrdering();
  const hasPosition = usePosition() !== null;
  const browseAction = useBrowseAction();
  const [isMapVisible, setIsMapVisible] = useState(false);
  const openPlace = ({ id }: Place) =>
    navigation.navigate('PlaceDetail', { placeId: id });

  function renderMap(places: Place[]) {
    return (
      <ClusterMap<Place>
        items={places}
        getLabel={formatName}
        getAppearance={() => PLACE_APPEARANCE}
        renderCard={(place, onOpen) => (
          <PlaceRow
            place={place}
            onPress={() => {
              onOpen();
              openPlace(place);
            }}
          />
        )}
        onShowList={() => setIsMapVisible(false)}
      />
    );
  }

  function renderList(places: Place[]) {
    return (
      <>
        <CardList
          items={sortByLocation(places, ordering)}
          getKey={place => place.id}
          renderItem={place => (
            <PlaceCard place={place} onPress={() => openPlace(place)} />
          )}
          header={places.length > 0 && !hasPosition && <LocationPrompt />}
          footer={
            <>
              <LastUpdated cachedAt={dataset.cachedAt} />
              <FloatingButtonSpacer />
            </>
          }
          empty={
            <EmptyState
              {...PLACE_APPEARANCE}
              title={t('content.places.empty')}
              message={t('content.places.emptyHint')}
              action={browseAction}
            />
          }
          onRefresh={dataset.refetch}
        />
        {MapView && places.length > 0 && (
          <FloatingButton
            icon="map"
            label={t('common.map.showMap')}
            onPress={() => setIsMapVisible(true)}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('features.places')}
      banner={<OfflineBanner cachedAt={dataset.cachedAt} />}
    >
      <AsyncContent state={dataset}>
        {isMapVisible ? renderMap : renderList}
      </AsyncContent>
    </Screen>
  );
}
