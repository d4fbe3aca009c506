import {
  HISTORY_PAGE_SIZE,
  listModerationHistory,
} from '../../../functions/src/moderation/history';
import {
  approveListing,
  dismissReports,
  pauseListing,
  rejectListing,
  restoreListing,
} from '../../../functions/src/moderation/listingDecisions';
import { getListingReview } from '../../../functions/src/moderation/listingReview';
import type { Callable } from '../../../functions/src/core/callable';
import { getListingContent } from '../../../src/domain/listings/listing';
import { buildListing, createListing } from '../../fixtures/directory';
import {
  deleteRecord,
  readRecord,
  readRecords,
  writeRecord,
} from '../../fixtures/documents';
import {
  addReports,
  createModerator,
  createOwnedListing,
  createPendingListing,
} from '../../fixtures/moderation';
import type { TestUser } from '../../fixtures/users';

const LISTING_PATH = 'listings/shop';
const now = Date.now();

let moderator: TestUser;

function readReview() {
  return getListingReview.run({ listingId: 'shop' }, moderator.id, now);
}

/** Opens the review and decides on what it shows, apart from `overrides`. */
async function decideListing(decision: Callable, overrides: object = {}) {
  const { listing, reports } = await readReview();
  const reviewed = {
    listingId: 'shop',
    version: listing?.updatedAt ?? null,
    reportIds: reports.map(({ id }) => id),
  };
  return decision.run({ ...reviewed, ...overrides }, moderator.id, now);
}

async function createReportedListing(reportCount: number) {
  const listing = await createOwnedListing({ id: 'shop' });
  await addReports('shop', reportCount);
  return listing;
}

beforeEach(async () => {
  moderator = await createModerator();
});

describe('approveListing', () => {
  it('publishes an edit and clears its hold and previous content', async () => {
    await createPendingListing({
      id: 'shop',
      pausedBy: 'reports',
      approvedContent: getListingContent(buildListing()),
    });

    await decideListing(approveListing);

    expect(await readRecord(LISTING_PATH)).toMatchObject({
      status: 'approved',
      pausedBy: null,
      approvedContent: null,
      updatedAt: now,
    });
  });

  it('notifies the owner', async () => {
    const { ownerId } = await createPendingListing({ id: 'shop' });

    await decideListing(approveListing);

    expect(await readRecords('notifications')).toMatchObject([
      { recipientId: ownerId, type: 'listingApproved' },
    ]);
  });

  it('records who approved and when, once for a retry', async () => {
    const { updatedAt: version } = await createPendingListing({ id: 'shop' });

    await decideListing(approveListing, { version });
    await decideListing(approveListing, { version });

    expect(await readRecords('auditLog')).toMatchObject([
      {
        moderatorId: moderator.id,
        action: 'approveListing',
        targetPath: LISTING_PATH,
        createdAt: now,
      },
    ]);
  });

  it('refuses a version that the owner has edited since', async () => {
    const { updatedAt } = await createPendingListing({ id: 'shop' });

    await expect(
      decideListing(approveListing, { version: updatedAt - 1 }),
    ).rejects.toMatchObject({
      code: 'moderation.listingChanged',
    });
  });

  it('accepts a version with a fraction of a millisecond', async () => {
    const { updatedAt } = await createPendingListing({ id: 'shop' });

    await expect(
      decideListing(approveListing, { version: updatedAt + 0.75 }),
    ).resolves.toBeNull();
  });

  it('refuses while an open report was not on screen', async () => {
    await createReportedListing(1);
    await writeRecord(LISTING_PATH, { status: 'pending' });

    await expect(
      decideListing(approveListing, { reportIds: [] }),
    ).rejects.toMatchObject({
      code: 'moderation.unseenReports',
    });
  });

  it.each(['suspended', 'deleting'])(
    'refuses when the owner is %s',
    async accountState => {
      const { ownerId } = await createPendingListing({ id: 'shop' });
      await writeRecord(`users/${ownerId}`, { accountState });

      await expect(decideListing(approveListing)).rejects.toMatchObject({
        code: 'moderation.ownerInactive',
      });
    },
  );

  it('refuses a moderator who was demoted after opening the review', async () => {
    const { updatedAt: version } = await createPendingListing({ id: 'shop' });
    await writeRecord(`users/${moderator.id}`, { role: 'resident' });

    await expect(
      approveListing.run(
        { listingId: 'shop', version, reportIds: [] },
        moderator.id,
        now,
      ),
    ).rejects.toMatchObject({ code: 'common.permissionDenied' });
  });
});

describe('rejectListing', () => {
  it('stores the reason and keeps a hold', async () => {
    await createPendingListing({ id: 'shop', pausedBy: 'reports' });

    await decideListing(rejectListing, { reason: 'Wrong category' });

    expect(await readRecord(LISTING_PATH)).toMatchObject({
      status: 'rejected',
      rejectReason: 'Wrong category',
      pausedBy: 'reports',
    });
  });

  it('refuses a blank reason', async () => {
    await createPendingListing({ id: 'shop' });

    await expect(
      decideListing(rejectListing, { reason: ' ' }),
    ).rejects.toMatchObject({
      code: 'common.invalidRequest',
    });
  });
});

describe('decisions on reports', () => {
  it('restores a paused listing and resolves its reports', async () => {
    await createReportedListing(3);

    await decideListing(restoreListing);

    const { listing, reports } = await readReview();
    expect(listing).toMatchObject({ status: 'approved', pausedBy: null });
    expect(reports.map(({ status }) => status)).toEqual(
      Array(3).fill('resolved'),
    );
  });

  it('does not count resolved reports toward the next pause', async () => {
    await createReportedListing(2);
    await decideListing(dismissReports);

    await addReports('shop', 1);

    expect(await readRecord(LISTING_PATH)).toMatchObject({
      status: 'approved',
    });
  });

  it('refuses to restore a listing that its owner paused', async () => {
    await createOwnedListing({
      id: 'shop',
      status: 'paused',
      pausedBy: 'owner',
    });

    await expect(decideListing(restoreListing)).rejects.toMatchObject({
      code: 'moderation.listingChanged',
    });
  });

  it('refuses to restore the listing of a suspended owner', async () => {
    const { ownerId } = await createReportedListing(3);
    await writeRecord(`users/${ownerId}`, { accountState: 'suspended' });

    await expect(decideListing(restoreListing)).rejects.toMatchObject({
      code: 'moderation.ownerInactive',
    });
  });

  it('pauses an unclaimed listing with a hold and a reason', async () => {
    await createListing({ id: 'shop', ownerId: null });

    await decideListing(pauseListing, { reason: 'Closed' });

    expect(await readRecord(LISTING_PATH)).toMatchObject({
      status: 'paused',
      pausedBy: 'moderator',
      rejectReason: 'Closed',
    });
  });

  it('dismisses the reports of a deleted listing', async () => {
    await createReportedListing(1);
    await deleteRecord(LISTING_PATH);

    await decideListing(dismissReports);

    expect(await readRecords('reports')).toMatchObject([
      { status: 'resolved' },
    ]);
  });
});

describe('getListingReview', () => {
  it('lists the other submitted listings with the same phone', async () => {
    await createPendingListing({ id: 'shop', phone: '01000000031' });
    await createListing({ id: 'same-phone', phone: '01000000031' });
    await createListing({ id: 'draft', phone: '01000000031', status: 'draft' });
    await createListing({ id: 'other-phone', phone: '01000000032' });

    expect((await readReview()).samePhoneListings).toMatchObject([
      { id: 'same-phone' },
    ]);
  });

  it('does not identify reporters', async () => {
    await createReportedListing(1);

    expect((await readReview()).reports[0]).not.toHaveProperty('reporterId');
  });
});

describe('listModerationHistory', () => {
  it('names the moderator and the target', async () => {
    await createPendingListing({ id: 'shop', title: 'Meghna Pharmacy' });
    await decideListing(approveListing);

    const { items } = await listModerationHistory.run({}, moderator.id, now);

    expect(items).toMatchObject([
      { moderatorName: moderator.name, targetName: 'Meghna Pharmacy' },
    ]);
  });

  it('continues with the oldest entry after a full page', async () => {
    await Promise.all(
      Array.from({ length: HISTORY_PAGE_SIZE + 1 }, (_, index) =>
        writeRecord(`auditLog/entry-${index}`, {
          action: 'saveStop',
          moderatorId: null,
          targetPath: null,
          createdAt: now + index,
        }),
      ),
    );
    const { nextCursor } = await listModerationHistory.run(
      {},
      moderator.id,
      now,
    );

    const page = await listModerationHistory.run(
      { cursor: nextCursor },
      moderator.id,
      now,
    );

    expect(page).toMatchObject({
      items: [{ id: 'entry-0' }],
      nextCursor: null,
    });
  });
});
