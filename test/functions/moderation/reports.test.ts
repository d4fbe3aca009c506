import { dismissReports } from '../../../functions/src/moderation/listingDecisions';
import { reportListing } from '../../../functions/src/moderation/listingReports';
import { reconcileOpenReports } from '../../../functions/src/moderation/maintenance';
import { dismissPersonReport } from '../../../functions/src/moderation/personReports';
import { purgeModerationData } from '../../../functions/src/moderation/purge';
import { REPORT_QUOTA } from '../../../functions/src/moderation/reportQuota';
import { readRemainingQuota } from '../../../functions/src/core/quotas';
import type { Listing } from '../../../src/domain/listings/listing';
import { reportListingContract } from '../../../src/domain/moderation/contracts';
import type {
  PersonReport,
  Report,
} from '../../../src/domain/moderation/report';
import { DAY_MS } from '../../../src/domain/time/dhakaTime';
import { callAs } from '../../fixtures/callables';
import { readRecord, readRecords, writeRecord } from '../../fixtures/documents';
import {
  addReports,
  createModerator,
  createOwnedListing,
  reportPerson,
} from '../../fixtures/moderation';
import { createTestUser, type TestUser } from '../../fixtures/users';

const LISTING_PATH = 'listings/shop';
const request = { listingId: 'shop', reason: 'Wrong number' };

let listing: Listing;
let reporter: TestUser;

function reportAs(uid: string, reason = request.reason) {
  return reportListing.run({ ...request, reason }, uid, Date.now());
}

beforeEach(async () => {
  listing = await createOwnedListing({ id: 'shop' });
  reporter = await createTestUser();
});

describe('reportListing', () => {
  it('keeps a listing public after two reports', async () => {
    await addReports('shop', 2);

    expect(await readRecord(LISTING_PATH)).toMatchObject({
      status: 'approved',
    });
  });

  it('pauses a listing after three parallel reports', async () => {
    const reporters = [
      reporter,
      await createTestUser(),
      await createTestUser(),
    ];

    await Promise.all(
      reporters.map(user => callAs(user, reportListingContract, request)),
    );

    expect(await readRecord(LISTING_PATH)).toMatchObject({
      status: 'paused',
      pausedBy: 'reports',
    });
  });

  it('notifies the owner of the automatic pause', async () => {
    await addReports('shop', 3);

    expect(await readRecords('notifications')).toMatchObject([
      { recipientId: listing.ownerId, type: 'listingPaused' },
    ]);
  });

  it('counts three reports from one account once', async () => {
    await reportAs(reporter.id);
    await reportAs(reporter.id);
    await reportAs(reporter.id);

    expect(await readRecords('reports')).toHaveLength(1);
    expect(await readRecord(LISTING_PATH)).toMatchObject({
      status: 'approved',
    });
  });

  it('accepts a retry of the report that paused the listing', async () => {
    await addReports('shop', 2);
    await reportAs(reporter.id);

    await expect(reportAs(reporter.id)).resolves.toBeNull();
  });

  it('refuses a second report with another reason', async () => {
    await reportAs(reporter.id);

    await expect(reportAs(reporter.id, 'Closed')).rejects.toMatchObject({
      code: 'moderation.alreadyReported',
    });
  });

  it('refuses a second report after a change of phone', async () => {
    await reportAs(reporter.id);
    await writeRecord(`users/${reporter.id}`, { phone: '01000000099' });

    await expect(reportAs(reporter.id)).rejects.toMatchObject({
      code: 'moderation.alreadyReported',
    });
  });

  it('refuses the owner', async () => {
    await expect(reportAs(listing.ownerId!)).rejects.toMatchObject({
      code: 'moderation.ownListing',
    });
  });

  it('refuses a listing that is not public', async () => {
    await writeRecord(LISTING_PATH, { status: 'pending' });

    await expect(reportAs(reporter.id)).rejects.toMatchObject({
      code: 'common.notFound',
    });
  });

  it('shares a quota of 20 a day with reports of people', async () => {
    await reportAs(reporter.id);
    await reportPerson(reporter, await createTestUser());

    expect(
      await readRemainingQuota(REPORT_QUOTA, reporter.id, Date.now()),
    ).toBe(18);
  });
});

describe('reconcileOpenReports', () => {
  it('pauses an approved listing that has three open reports', async () => {
    await addReports('shop', 3);
    await writeRecord(LISTING_PATH, { status: 'approved', pausedBy: null });

    await reconcileOpenReports(Date.now());

    expect(await readRecord(LISTING_PATH)).toMatchObject({
      status: 'paused',
      pausedBy: 'reports',
    });
  });
});

describe('person reports', () => {
  it('keeps one report with the latest content after a repeat', async () => {
    const reportedUser = await createTestUser();

    await reportPerson(reporter, reportedUser, ['First']);
    await reportPerson(reporter, reportedUser, ['Second']);

    expect(await readRecords('personReports')).toMatchObject([
      { reportedName: reportedUser.name, content: ['Second'] },
    ]);
  });

  it('refuses a dismissal by the reported moderator', async () => {
    const moderator = await createModerator();
    await reportPerson(reporter, moderator);
    const [{ id: reportId }] = await readRecords<PersonReport>('personReports');

    await expect(
      dismissPersonReport.run({ reportId }, moderator.id, Date.now()),
    ).rejects.toMatchObject({
      code: 'common.permissionDenied',
    });
  });
});

describe('purgeModerationData', () => {
  it("anonymises the account's listing reports and expires them after 90 days", async () => {
    const now = Date.now();
    await reportAs(reporter.id);

    await purgeModerationData(reporter.id, now);

    expect(await readRecords('reports')).toMatchObject([
      { reporterId: null, reason: '', expiresAt: now + 90 * DAY_MS },
    ]);
  });

  it('keeps the one-report limit for a new account with the same phone', async () => {
    await reportAs(reporter.id);
    await purgeModerationData(reporter.id, Date.now());
    const newAccount = await createTestUser({ phone: reporter.phone });

    await expect(reportAs(newAccount.id)).rejects.toMatchObject({
      code: 'moderation.alreadyReported',
    });
  });

  it("deletes the reports of the account's listings", async () => {
    await reportAs(reporter.id);

    await purgeModerationData(listing.ownerId!, Date.now());

    expect(await readRecords('reports')).toEqual([]);
  });

  it('deletes person reports by and about the account', async () => {
    const otherUser = await createTestUser();
    await reportPerson(reporter, otherUser);
    await reportPerson(otherUser, reporter);

    await purgeModerationData(reporter.id, Date.now());

    expect(await readRecords('personReports')).toEqual([]);
  });

  it("keeps a moderator's audit entries without the uid", async () => {
    const moderator = await createModerator();
    await reportAs(reporter.id);
    const [report] = await readRecords<Report>('reports');
    await dismissReports.run(
      { listingId: 'shop', version: listing.updatedAt, reportIds: [report.id] },
      moderator.id,
      Date.now(),
    );

    await purgeModerationData(moderator.id, Date.now());

    expect(await readRecords('auditLog')).toMatchObject([
      { action: 'dismissReports', moderatorId: null },
    ]);
  });
});
