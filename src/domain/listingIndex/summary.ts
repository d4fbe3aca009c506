import type { ListingKind } from '../categories/category';
import type { AreaId } from '../geo/areas';
import { toWeekIntervals, type WeekInterval } from '../hours/weeklyHours';
import type { ListingAttributes } from '../listings/attributes';
import type { Listing, PriceUnit } from '../listings/listing';
import { createSearchKeys, type SearchKeys } from '../search/searchKeys';

/** Increment whenever `createListingSummary` returns another result for the same listing. */
export const SUMMARY_VERSION = 2;

/** The attributes that rows show and category filters use. */
export type SummaryAttributes = Partial<
  Pick<ListingAttributes<'doctor'>, 'speciality'> &
    Pick<ListingAttributes<'contact'>, 'designation'> &
    Pick<ListingAttributes<'property'>, 'offerType' | 'bedroomCount'> &
    Pick<
      ListingAttributes<'job'>,
      'jobType' | 'deadline' | 'payMinBDT' | 'payMaxBDT'
    >
>;

/** What the listing index holds for one approved listing. */
export interface ListingSummary {
  id: string;
  categoryId: string;
  kind: ListingKind;
  title: string;
  phone: string;
  area: AreaId;
  lat: number | null;
  lng: number | null;
  priceBDT: number | null;
  priceUnit: PriceUnit | null;
  coverPhotoId: string | null;
  openIntervals: WeekInterval[];
  attrs: SummaryAttributes;
  searchKeys: SearchKeys;
}

function getSummaryAttributes({ kind, attrs }: Listing): SummaryAttributes {
  switch (kind) {
    case 'doctor':
      return { speciality: attrs.speciality };
    case 'contact':
      return { designation: attrs.designation };
    case 'property':
      return { offerType: attrs.offerType, bedroomCount: attrs.bedroomCount };
    case 'job': {
      const { jobType, deadline, payMinBDT, payMaxBDT } = attrs;
      return { jobType, deadline, payMinBDT, payMaxBDT };
    }
    default:
      return {};
  }
}

/** Returns the typed attributes that say what a listing offers or who is behind it. */
function getSearchableAttributes({ kind, attrs }: Listing): string[] {
  switch (kind) {
    case 'doctor':
      return [attrs.speciality, attrs.chamber];
    case 'contact':
      return [attrs.designation, attrs.organisation];
    case 'service':
    case 'wedding':
      return [attrs.services];
    case 'lawyer':
      return [attrs.practiceAreas];
    case 'rental':
      return [attrs.model];
    case 'job':
      return [attrs.employer];
    default:
      return [];
  }
}

/** Six decimals are 11 cm. The further digits of a map pin would only enlarge the download. */
function roundDegrees(degrees: number | null): number | null {
  return degrees && Number(degrees.toFixed(6));
}

export function createListingSummary(listing: Listing): ListingSummary {
  const searchableText = [
    ...getSearchableAttributes(listing),
    listing.description,
    listing.address,
  ].join(' ');
  return {
    id: listing.id,
    categoryId: listing.categoryId,
    kind: listing.kind,
    title: listing.title,
    phone: listing.phone,
    area: listing.area,
    lat: roundDegrees(listing.lat),
    lng: roundDegrees(listing.lng),
    priceBDT: listing.priceBDT,
    priceUnit: listing.priceUnit,
    coverPhotoId: listing.photos[0] ?? null,
    openIntervals: toWeekIntervals(listing.hours),
    attrs: getSummaryAttributes(listing),
    searchKeys: createSearchKeys(listing.title, searchableText),
  };
}
