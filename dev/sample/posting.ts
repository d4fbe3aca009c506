import { storePhoto } from '../../functions/src/photos/storage';
import type { ListingState } from '../../src/domain/listings/listing';
import { HOUR_MS } from '../../src/domain/time/dhakaTime';
import type { SampleContext } from './context';
import { renderIllustration } from './directory/illustrations';
import {
  expandSampleListing,
  SAMPLE_PROVIDER_ID,
  type SampleListing,
} from './directory/sampleListing';
import { saveListings } from './saveListings';

/** The provider's listings that are not public, newest first. */
const SAMPLES: (SampleListing & { state: Partial<ListingState> })[] = [
  {
    id: 'provider-pending-apartment',
    state: { status: 'pending' },
    categoryId: 'apartment',
    title: 'মিশন রোডে তিন রুমের ফ্ল্যাট ভাড়া',
    description:
      'তৃতীয় তলায় দক্ষিণমুখী ফ্ল্যাট। লাইনের গ্যাস আছে, স্কুল ও বাজার হাঁটা পথে।',
    locality: 'missionRoad',
    street: 'জাহান ভিলা',
    priceBDT: 12500,
    priceUnit: 'perMonth',
    illustrations: ['apartment', 'livingRoom', 'bedroom'],
    attrs: {
      offerType: 'rent',
      propertyType: 'apartment',
      size: 1100,
      sizeUnit: 'squareFeet',
      bedroomCount: 3,
      bathroomCount: 2,
      tenantType: 'family',
    },
  },
  {
    id: 'provider-rejected-microbus',
    state: {
      status: 'rejected',
      rejectReason: 'নম্বরটিতে কল যায় না। চালু আছে এমন নম্বর দিন।',
    },
    categoryId: 'microbus-rental',
    title: 'বিয়ে ও ভ্রমণের জন্য ১১ সিটের মাইক্রোবাস',
    description: 'ঢাকা, কুমিল্লা ও চট্টগ্রামে যায়। তেল ও টোল যাত্রীর।',
    locality: 'busStand',
    street: 'পৌর মার্কেটের সামনে',
    priceBDT: 4500,
    priceUnit: 'perDay',
    illustrations: ['microbus'],
    attrs: {
      vehicle: 'microbus',
      model: 'টয়োটা হায়েস',
      seatCount: 11,
      hasAc: true,
    },
  },
  {
    id: 'provider-paused-tutor',
    state: { status: 'paused', pausedBy: 'owner' },
    categoryId: 'tutor',
    title: 'এইচএসসি জীববিজ্ঞানের ব্যাচ',
    description: 'সপ্তাহে তিন দিন, প্রতি ব্যাচে আটজন।',
    locality: 'stadiumRoad',
    street: 'কলেজ গেটের পাশে',
  },
  {
    id: 'provider-draft-land',
    state: { status: 'draft' },
    categoryId: 'land',
    title: 'বাকিলা বাজারের কাছে ৫ শতক জমি',
    description: '',
    locality: 'bakila',
    pin: 'none',
    priceBDT: 1250000,
    attrs: { offerType: 'sale', propertyType: 'land', size: 5 },
  },
];

export async function loadSamplePosting({ now }: SampleContext): Promise<void> {
  const ownerId = SAMPLE_PROVIDER_ID;
  const listings = await Promise.all(
    SAMPLES.map(async ({ state, ...sample }, index) => {
      const photoIds = await Promise.all(
        (sample.illustrations ?? []).map(async name =>
          storePhoto(await renderIllustration(name), { ownerId, now }),
        ),
      );
      const createdAt = now - (2 + 9 * index) * HOUR_MS;
      return {
        ...expandSampleListing(sample, photoIds, now),
        ...state,
        ownerId,
        createdAt,
        submittedAt: createdAt,
        updatedAt: createdAt,
      };
    }),
  );
  await saveListings(listings);
}
