import { useMemo } from 'react';
import { Column } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { getSubtreeIds } from '../../../domain/categories/categoryTree';
import { getArea } from '../../../domain/geo/areas';
import { hasCoordinates } from '../../../domain/geo/coordinates';
import { sortByLocation } from '../../../domain/geo/ranking';
import type { Place } from '../../../domain/places/place';
import { useListingIndex, useReferenceData } from '../../../hooks/useDirectory';
import { ListingRow } from '../../common/ListingRow';

const NEARBY_COUNT = 3;

interface NearbyListingsProps {
  title: string;
  categoryId: string;
  place: Place;
}

/** The listings of a category that are nearest to `place`, with their distance from it. */
export function NearbyListings({
  title,
  categoryId,
  place,
}: NearbyListingsProps) {
  const summaries = useListingIndex().data;
  const categories = useReferenceData('categories').data;
  const pin = hasCoordinates(place) ? place : null;

  const nearestSummaries = useMemo(() => {
    const categoryIds = getSubtreeIds(categories ?? [], categoryId);
    const matches =
      summaries?.filter(summary => categoryIds.has(summary.categoryId)) ?? [];
    return sortByLocation(matches, {
      position: pin ?? getArea(place.area),
    }).slice(0, NEARBY_COUNT);
  }, [summaries, categories, categoryId, pin, place.area]);

  if (nearestSummaries.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionHeader title={title} />
      {nearestSummaries.map(summary => (
        <ListingRow key={summary.id} summary={summary} origin={pin} isCompact />
      ))}
    </Column>
  );
}
