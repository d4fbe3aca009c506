import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FactGrid } from '../../../components/FactGrid';
import { IconButton } from '../../../components/IconButton';
import { IconText } from '../../../components/IconText';
import { Column } from '../../../components/Layout';
import { TextSection } from '../../../components/TextSection';
import { district } from '../../../config/district';
import { LINKED_CATEGORY_IDS } from '../../../domain/categories/categoryTree';
import { hasCoordinates } from '../../../domain/geo/coordinates';
import { getMapUrl } from '../../../domain/geo/regions';
import type { Place } from '../../../domain/places/place';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { useLocationText } from '../../../hooks/useLocation';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { CachedRecord } from '../../common/CachedRecord';
import { DetailScreen } from '../../common/DetailScreen';
import { OfflineBanner } from '../../common/OfflineBanner';
import { PinPreview } from '../../common/PinPreview';
import { NearbyListings } from './NearbyListings';
import { PLACE_APPEARANCE } from './PlaceCard';

function PlaceDetail({
  place,
  cachedAt,
}: {
  place: Place;
  cachedAt: number | null;
}) {
  const { t, formatArea, formatName, formatText } = useFormatter();
  const { openDirections, shareText } = useExternalActions();
  const locationText = useLocationText(place);
  const pin = hasCoordinates(place) ? { lat: place.lat, lng: place.lng } : null;
  const address = [
    formatName(place),
    formatArea(place.area),
    formatName(district),
  ].join(', ');

  return (
    <DetailScreen
      {...PLACE_APPEARANCE}
      title={formatName(place)}
      photoIds={place.photos}
      headerActions={
        <IconButton
          icon="share-social-outline"
          label={t('common.share')}
          appearance="white"
          onPress={() =>
            shareText(pin ? `${address}\n${getMapUrl(pin)}` : address)
          }
        />
      }
      banner={<OfflineBanner cachedAt={cachedAt} />}
      footer={
        <Button
          icon="navigate"
          label={t('common.directions')}
          onPress={() => openDirections(pin ?? address)}
        />
      }
    >
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {formatName(place)}
        </AppText>
        <IconText icon="location-outline" text={locationText} />
      </Column>
      <FactGrid
        facts={[
          {
            label: t('content.places.hours'),
            value: formatText(place.hours, place.hoursEn),
          },
        ]}
      />
      <TextSection
        title={t('content.places.history')}
        text={formatText(place.history, place.historyEn)}
      />
      <TextSection title={t('content.places.location')} text={address}>
        {pin && <PinPreview {...pin} {...PLACE_APPEARANCE} />}
      </TextSection>
      <NearbyListings
        title={t('content.places.nearbyRestaurants')}
        categoryId={LINKED_CATEGORY_IDS.restaurants}
        place={place}
      />
      <NearbyListings
        title={t('content.places.nearbyHotels')}
        categoryId={LINKED_CATEGORY_IDS.hotels}
        place={place}
      />
    </DetailScreen>
  );
}

export function PlaceDetailScreen({ route }: ScreenProps<'PlaceDetail'>) {
  const { t } = useFormatter();
  return (
    <CachedRecord
      collection="places"
      recordId={route.params.placeId}
      title={t('features.places')}
    >
      {(place, cachedAt) => <PlaceDetail place={place} cachedAt={cachedAt} />}
    </CachedRecord>
  );
}
