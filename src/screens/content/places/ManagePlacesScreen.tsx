import { getAreaOrdering, sortByLocation } from '../../../domain/geo/ranking';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { RecordListScreen } from '../../editors/RecordListScreen';
import { PlaceRow } from './PlaceCard';

export function ManagePlacesScreen({
  navigation,
}: ScreenProps<'ManagePlaces'>) {
  const { t, language } = useFormatter();
  return (
    <RecordListScreen
      collection="places"
      title={t('features.places')}
      icon="map"
      addAction={{
        label: t('content.places.add'),
        onPress: () => navigation.navigate('PlaceEditor'),
      }}
      selectRecords={places =>
        sortByLocation(places, getAreaOrdering(null, language))
      }
      getNames={place => [place.name, place.nameEn]}
      renderRecord={place => (
        <PlaceRow
          place={place}
          onPress={() =>
            navigation.navigate('PlaceEditor', { recordId: place.id })
          }
        />
      )}
    />
  );
}
