import { addBlock } from '../../functions/src/blocks/records';
import { db } from '../../functions/src/core/admin';
import { requireRecord } from '../../functions/src/core/documents';
import { listingCollection } from '../../functions/src/listingIndex/publisher';
import { ANONYMIZED_FIELDS } from '../../functions/src/messages/accountHooks';
import type { Listing } from '../../src/domain/listings/listing';
import {
  createEmptyThread,
  getListingSubject,
  SUPPORT_SUBJECT,
} from '../../src/domain/messages/thread';
import { MINUTE_MS } from '../../src/domain/time/dhakaTime';
import type { SampleContext } from './context';
import { SAMPLE_LOGINS, type SampleLogin } from './logins';
import { saveThread } from './saveThread';

interface SampleThread {
  id: string;
  resident: SampleLogin;
  /** Omitted for a support thread. */
  listingId?: string;
  /** How many of the last messages are unread. */
  unreadCount?: number;
  isResolved?: boolean;
  isProviderDeleted?: boolean;
  /** The login that has blocked `resident`. */
  blocker?: SampleLogin;
  messages: [sender: SampleLogin, ageMinutes: number, body: string][];
}

const SAMPLE_THREADS: SampleThread[] = [
  {
    id: 'thread-hotel',
    resident: 'resident',
    listingId: 'hotel-river-view',
    messages: [
      ['resident', 1620, 'আসসালামু আলাইকুম। শুক্রবার নদীর দিকের ডাবল রুম খালি আছে?'],
      [
        'provider',
        1606,
        'ওয়ালাইকুম আসসালাম। জি, তিনতলায় দুটি খালি আছে। সকালের নাশতাও পাবেন।',
      ],
      ['resident', 1601, 'লঞ্চঘাট থেকে কত দূর?'],
      ['provider', 1594, 'অটোতে দশ মিনিট লাগে।'],
      ['resident', 131, 'সঙ্গে আম্মা থাকবেন, সিঁড়ি ভাঙতে পারেন না। লিফট আছে তো?'],
      ['provider', 124, 'আছে। চাইলে হুইলচেয়ারও দিতে পারব।'],
      ['resident', 122, 'অনেক ধন্যবাদ।'],
    ],
  },
  {
    id: 'thread-electrician',
    resident: 'resident',
    listingId: 'electrician-mayer-doa',
    unreadCount: 2,
    messages: [
      [
        'resident',
        48,
        'বাসার মেইন সুইচ বারবার পড়ে যাচ্ছে। একজনকে পাঠাতে পারবেন?',
      ],
      ['provider', 9, 'পারব। মিস্ত্রি এখন পুরানবাজারে একটা কাজে আছে।'],
      ['provider', 8, 'বাসার ঠিকানাটা দিন।'],
    ],
  },
  {
    id: 'thread-rental',
    resident: 'donor',
    listingId: 'rental-meghna-car',
    unreadCount: 1,
    messages: [['donor', 21, 'হাজীগঞ্জ থেকে ঢাকা এয়ারপোর্ট, শুধু যাওয়া। ভাড়া কত?']],
  },
  {
    id: 'thread-land',
    resident: 'member',
    listingId: 'land-baburhat',
    blocker: 'provider',
    messages: [
      ['member', 7300, 'জমিটা অর্ধেক দামে দেবেন?'],
      ['provider', 7250, 'দুঃখিত, এই দামে সম্ভব নয়।'],
      ['member', 7245, 'দিতেই হবে। রাজি না হওয়া পর্যন্ত লিখতে থাকব।'],
    ],
  },
  {
    id: 'thread-suspended',
    resident: 'suspended',
    listingId: 'rental-meghna-car',
    messages: [
      ['suspended', 8700, 'কাল সকালে কুমিল্লা যাওয়ার গাড়ি হবে?'],
      ['provider', 8690, 'দুঃখিত, কাল সব গাড়ি ভাড়া হয়ে গেছে।'],
    ],
  },
  {
    id: 'thread-deleted',
    resident: 'resident',
    listingId: 'rental-meghna-car',
    isProviderDeleted: true,
    messages: [['resident', 20000, 'বিয়ের জন্য দুটি মাইক্রোবাস পাওয়া যাবে?']],
  },
  {
    id: 'support-provider',
    resident: 'provider',
    messages: [
      ['provider', 36, 'আমার দোকান এখনো খুঁজে পাওয়া যাচ্ছে না।'],
      ['agent', 35, 'দোকানের নামটা বলবেন? আমি এখনই দেখছি।'],
      ['provider', 34, 'মায়ের দোয়া ফার্মেসি, হাজীগঞ্জ বাজার।'],
      [
        'agent',
        32,
        'পেয়েছি। গতকাল তথ্য বদলানোয় আবার যাচাই চলছে। অনুমোদন হলেই জানতে পারবেন।',
      ],
      ['provider', 30, 'কতক্ষণ লাগতে পারে?'],
    ],
  },
  {
    id: 'support-resident',
    resident: 'resident',
    isResolved: true,
    messages: [
      ['resident', 4400, 'লঞ্চের টিকিটের টাকা কোথায় দেব?'],
      [
        'agent',
        4394,
        'ঘাটের কাউন্টারে বুকিংয়ের কোড দেখিয়ে দেবেন। অ্যাপে টাকা নেওয়া হয় না।',
      ],
      ['resident', 4390, 'বুঝেছি, ধন্যবাদ।'],
    ],
  },
  {
    id: 'support-donor',
    resident: 'donor',
    messages: [['donor', 85, 'গত সপ্তাহে রক্ত দিয়েছি। তারিখটা কোথায় লিখব?']],
  },
  {
    id: 'support-owner',
    resident: 'owner',
    unreadCount: 2,
    messages: [
      ['owner', 12, 'দোকানের ছবি বদলাতে চাই।'],
      ['owner', 11, 'বদলালে কি পোস্ট বন্ধ হয়ে যাবে?'],
    ],
  },
];

function getUid(login: SampleLogin): string {
  return `sample-${login}`;
}

async function readSubject(listingId: string | undefined) {
  if (!listingId) {
    return SUPPORT_SUBJECT;
  }
  const snapshot = await listingCollection.doc(listingId).get();
  return getListingSubject(requireRecord<Listing>(snapshot));
}

async function saveSampleThread(sample: SampleThread, now: number) {
  const { id, listingId, blocker, unreadCount = 0, messages } = sample;
  const resident = {
    id: getUid(sample.resident),
    name: SAMPLE_LOGINS[sample.resident].name,
  };
  await saveThread(
    {
      ...createEmptyThread(id, await readSubject(listingId), resident, now),
      blockerIds: blocker ? [getUid(blocker)] : [],
      resolvedThroughAt: sample.isResolved ? now : null,
      ...(sample.isProviderDeleted && {
        ...ANONYMIZED_FIELDS.providerId,
        isClosed: true,
      }),
    },
    messages.map(([sender, ageMinutes, body], index) => ({
      senderId: getUid(sender),
      body,
      sentAt: now - ageMinutes * MINUTE_MS,
      readAt: index < messages.length - unreadCount ? now : null,
    })),
  );
  if (blocker) {
    const batch = db.batch();
    addBlock(
      batch,
      {
        scope: 'chat',
        blockerId: getUid(blocker),
        blockedId: resident.id,
        label: resident.name,
      },
      now,
    );
    await batch.commit();
  }
}

export async function loadSampleMessages({
  now,
}: SampleContext): Promise<void> {
  await Promise.all(
    SAMPLE_THREADS.map(sample => saveSampleThread(sample, now)),
  );
}
