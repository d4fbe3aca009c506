import { createHash } from 'node:crypto';
import type { z } from 'zod';
import type { ListingKind } from '../../../src/domain/categories/category';
import { STARTER_CATEGORIES } from '../../../src/domain/categories/starterCategories';
import type { OptionalCoordinates } from '../../../src/domain/geo/coordinates';
import type { attributeSchemas } from '../../../src/domain/listings/attributes';
import {
  listingContentSchema,
  type Listing,
} from '../../../src/domain/listings/listing';
import { DAY_MS } from '../../../src/domain/time/dhakaTime';
import type { IllustrationName } from './illustrations';
import { LOCALITIES, type LocalityId } from './localities';

export const SAMPLE_PROVIDER_ID = 'sample-provider';
const DEFAULT_OWNER_ID = 'sample-owner';

/** About 90 m, which keeps the pins of a riverside locality on land. */
const MAX_PIN_OFFSET_DEGREES = 0.0008;
const MAX_AGE_DAYS = 60;

export interface SampleListing<Kind extends ListingKind = ListingKind>
  extends
    Pick<Listing, 'id' | 'categoryId' | 'title' | 'description'>,
    Partial<Pick<Listing, 'ownerId' | 'hours' | 'priceBDT' | 'priceUnit'>> {
  locality: LocalityId;
  /** The address up to the locality's name. Omitted for a listing without an address. */
  street?: string;
  /** By default, the pin is offset from the locality's centre. */
  pin?: 'centre' | 'none';
  illustrations?: IllustrationName[];
  attrs?: z.input<(typeof attributeSchemas)[Kind]>;
}

/** Returns a number in [0, 1) that depends only on `seed`. */
function hashToFraction(seed: string): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
}

function offsetDegrees(degrees: number, seed: string): number {
  const offset = (hashToFraction(seed) * 2 - 1) * MAX_PIN_OFFSET_DEGREES;
  return Number((degrees + offset).toFixed(6));
}

function getPin({ id, locality, pin }: SampleListing): OptionalCoordinates {
  const { lat, lng } = LOCALITIES[locality];
  switch (pin) {
    case 'none':
      return { lat: null, lng: null };
    case 'centre':
      return { lat, lng };
    default:
      return {
        lat: offsetDegrees(lat, `${id}:lat`),
        lng: offsetDegrees(lng, `${id}:lng`),
      };
  }
}

/** No operator has the prefix 010, so the number reaches nobody. */
function createPhone(listingId: string): string {
  const subscriberNumber =
    10_000_000 + Math.floor(hashToFraction(`${listingId}:phone`) * 90_000_000);
  return `010${subscriberNumber}`;
}

export function getOwnerId({
  ownerId = DEFAULT_OWNER_ID,
}: SampleListing): string | null {
  return ownerId;
}

/** Expands `sample` to an approved listing. Throws when its content is invalid. */
export function expandSampleListing(
  sample: SampleListing,
  photoIds: string[],
  now: number,
): Listing {
  const locality = LOCALITIES[sample.locality];
  const category = STARTER_CATEGORIES.find(
    ({ id }) => id === sample.categoryId,
  );
  const ageDays = Math.ceil(hashToFraction(`${sample.id}:age`) * MAX_AGE_DAYS);
  const createdAt = now - ageDays * DAY_MS;
  const content = listingContentSchema.parse({
    attrs: {},
    priceUnit: sample.priceBDT ? 'fixed' : null,
    ...sample,
    ...getPin(sample),
    kind: category?.kind,
    phone: createPhone(sample.id),
    area: locality.area,
    address: sample.street && `${sample.street}, ${locality.name}`,
    photos: photoIds,
  });
  return {
    ...content,
    id: sample.id,
    ownerId: getOwnerId(sample),
    status: 'approved',
    rejectReason: null,
    createdAt,
    updatedAt: createdAt,
  };
}
