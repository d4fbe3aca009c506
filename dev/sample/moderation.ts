import { db } from '../../functions/src/core/admin';
import { addAuditEntry } from '../../functions/src/core/audit';
import { publishListings } from '../../functions/src/listingIndex/publisher';
import { reportListing } from '../../functions/src/moderation/listingReports';
import { addPersonReport } from '../../functions/src/moderation/personReports';
import { storePhoto } from '../../functions/src/photos/storage';
import { suspendAccount } from '../../functions/src/suspension/callables';
import {
  getListingContent,
  listingContentSchema,
  type Listing,
} from '../../src/domain/listings/listing';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/dhakaTime';
import type { SampleContext } from './context';
import { createAccount } from './createAccount';
import { renderIllustration } from './directory/illustrations';
import { saveListings } from './saveListings';

const MODERATOR_ID = 'sample-moderator';
const TRADER = {
  id: 'sample-trader',
  name: 'জসিম উদ্দিন',
  phone: '01000004301',
};
const RECRUITER = {
  id: 'sample-recruiter',
  name: 'সোহেল রানা',
  phone: '01000004302',
};

const PHARMACY = {
  categoryId: 'pharmacy',
  kind: 'place',
  title: 'জনসেবা মেডিসিন কর্নার',
  description: 'দেশি-বিদেশি সব ওষুধ পাওয়া যায়। প্রেশার ও ডায়াবেটিস মাপা হয়।',
  phone: TRADER.phone,
  area: 'hajiganj',
  address: 'পশ্চিম বাজার, হাজীগঞ্জ',
  lat: 23.2521,
  lng: 90.8512,
  hours: [{ days: [6, 0, 1, 2, 3, 4], open: '08:00', close: '22:00' }],
  attrs: {},
};

const APARTMENT = {
  categoryId: 'apartment',
  kind: 'property',
  title: 'হাজীগঞ্জ বাজারের পাশে দুই রুমের বাসা ভাড়া',
  description: 'তিনতলায় দক্ষিণমুখী বাসা। গ্যাস ও পানির লাইন আছে।',
  phone: TRADER.phone,
  area: 'hajiganj',
  address: 'কলেজ রোড, হাজীগঞ্জ',
  lat: 23.2534,
  lng: 90.8547,
  priceBDT: 7500,
  priceUnit: 'perMonth',
  attrs: {
    offerType: 'rent',
    propertyType: 'apartment',
    bedroomCount: 2,
    tenantType: 'family',
  },
};

const GROCERY = {
  ...PHARMACY,
  categoryId: 'grocery',
  title: 'জসিম জেনারেল স্টোর',
  description: 'চাল, ডাল, তেল ও নিত্যদিনের সব জিনিস।',
};

const TYPING_JOB = {
  categoryId: 'online-earning',
  kind: 'job',
  title: 'ঘরে বসে টাইপ করে দিনে ২০০০ টাকা',
  description: 'অভিজ্ঞতা লাগবে না। নিবন্ধনের জন্য ফোন করুন।',
  phone: RECRUITER.phone,
  area: 'chandpur-sadar',
  attrs: { jobType: 'online' },
};

const LISTING_REPORTS = [
  [
    'reported-typing-job',
    'sample-resident',
    'প্রতারণা, বা আগাম টাকা চায়: নিবন্ধনের নামে ৫০০ টাকা চেয়েছে',
  ],
  ['reported-typing-job', 'sample-donor', 'প্রতারণা, বা আগাম টাকা চায়'],
  ['reported-typing-job', 'sample-member', 'তথ্য বা দাম মিথ্যা'],
  ['reported-grocery', 'sample-donor', 'ফোন নম্বর ভুল: তিন দিন ধরে বন্ধ পাচ্ছি'],
] as const;

function buildApprovedListing(
  id: string,
  ownerId: string,
  content: object,
  updatedAt: number,
): Listing {
  return {
    ...listingContentSchema.parse(content),
    id,
    ownerId,
    status: 'approved',
    rejectReason: null,
    submittedAt: updatedAt,
    createdAt: updatedAt,
    updatedAt,
  };
}

async function loadListings(now: number): Promise<void> {
  const photoId = await storePhoto(await renderIllustration('livingRoom'), {
    ownerId: TRADER.id,
    now,
  });
  const pharmacy = buildApprovedListing(
    'edited-pharmacy',
    TRADER.id,
    PHARMACY,
    now - 14 * HOUR_MS,
  );
  const apartment = buildApprovedListing(
    'new-apartment',
    TRADER.id,
    APARTMENT,
    now - 5 * HOUR_MS,
  );
  await saveListings([
    {
      ...pharmacy,
      status: 'pending',
      approvedContent: { ...getListingContent(pharmacy), phone: '01000004300' },
    },
    { ...apartment, status: 'pending', photos: [photoId] },
    buildApprovedListing(
      'reported-grocery',
      TRADER.id,
      GROCERY,
      now - 2 * DAY_MS,
    ),
    buildApprovedListing(
      'reported-typing-job',
      RECRUITER.id,
      TYPING_JOB,
      now - 3 * DAY_MS,
    ),
  ]);
  await publishListings(['reported-grocery']);
}

async function loadReports(now: number): Promise<void> {
  for (const [
    index,
    [listingId, reporterId, reason],
  ] of LISTING_REPORTS.entries()) {
    const ageMs = (LISTING_REPORTS.length - index) * 2 * HOUR_MS;
    await reportListing.run({ listingId, reason }, reporterId, now - ageMs);
  }
  await db.runTransaction(transaction =>
    addPersonReport(
      transaction,
      {
        reporter: { id: 'sample-donor' },
        reportedUserId: RECRUITER.id,
        source: 'chat',
        reason: 'আগাম টাকা চাইছে',
        content: [
          'কাজ পেতে হলে আগে ৫০০ টাকা পাঠাতে হবে।',
          'আজকের মধ্যে না পাঠালে সুযোগ থাকবে না।',
        ],
      },
      now - 3 * HOUR_MS,
    ),
  );
}

async function loadHistory(now: number): Promise<void> {
  await suspendAccount.run(
    { userId: 'sample-suspended', reason: 'হয়রানি বা হুমকি' },
    MODERATOR_ID,
    now - DAY_MS,
  );
  const entries = [
    { action: 'approveListing', targetPath: 'listings/reported-grocery' },
    { action: 'dismissReports', targetPath: 'listings/hotel-river-view' },
    { action: 'saveCategory', targetPath: 'categories/plumber' },
  ];
  const batch = db.batch();
  entries.forEach((entry, index) =>
    addAuditEntry(
      batch,
      { ...entry, moderatorId: MODERATOR_ID },
      now - (index + 2) * DAY_MS,
    ),
  );
  await batch.commit();
}

export async function loadSampleModeration({
  now,
}: SampleContext): Promise<void> {
  await Promise.all([TRADER, RECRUITER].map(account => createAccount(account)));
  await loadListings(now);
  await Promise.all([loadReports(now), loadHistory(now)]);
}
