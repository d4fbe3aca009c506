import { db } from '../../../functions/src/core/admin';
import {
  consumeQuota,
  readRemainingQuota,
  refundQuota,
  type Quota,
} from '../../../functions/src/core/quotas';
import { toTimestamp } from '../../../src/domain/time/dhakaTime';

const quota: Quota = { name: 'example', limit: 1, window: 'day' };
const beforeMidnight = toTimestamp('2027-03-01', '23:59');

function consume(subjectId: string, now: number) {
  return db.runTransaction(transaction =>
    consumeQuota(transaction, quota, subjectId, now),
  );
}

beforeEach(() => consume('first', beforeMidnight));

it('rejects a use beyond the limit', async () => {
  await expect(consume('first', beforeMidnight)).rejects.toMatchObject({
    code: 'common.dailyLimit',
    params: { limit: 1 },
  });
});

it('counts each subject separately', async () => {
  expect(await readRemainingQuota(quota, 'second', beforeMidnight)).toBe(1);
});

it('resets a daily quota at midnight in Dhaka', async () => {
  expect(
    await readRemainingQuota(quota, 'first', toTimestamp('2027-03-02')),
  ).toBe(1);
});

it('restores a refunded use', async () => {
  await refundQuota(quota, 'first', beforeMidnight);

  expect(await readRemainingQuota(quota, 'first', beforeMidnight)).toBe(1);
});
