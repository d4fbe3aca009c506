import { deleteStop, saveStop } from '../../../functions/src/schedules/stops';
import { readRecord } from '../../fixtures/documents';
import { createDeparture } from '../../fixtures/schedules';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { TEST_STOPS } from '../../support/departures';

const [usedStop] = TEST_STOPS;
const now = Date.now();
let moderator: TestUser;

beforeEach(async () => {
  moderator = await createTestUser({ role: 'moderator' });
  await createDeparture();
});

it('deletes a stop that no departure uses', async () => {
  await saveStop.run(
    { record: { ...usedStop, id: 'unused' } },
    moderator.id,
    now,
  );

  await deleteStop.run({ id: 'unused' }, moderator.id, now);

  expect(await readRecord('stops/unused')).toBeNull();
});

it('refuses to delete a stop in use, and names the operator', async () => {
  await expect(
    deleteStop.run({ id: usedStop.id }, moderator.id, now),
  ).rejects.toMatchObject({
    code: 'schedules.stopInUse',
    params: { operator: 'MV Test' },
  });
});

it('refuses to change the mode of a stop in use', async () => {
  await expect(
    saveStop.run({ record: { ...usedStop, mode: 'bus' } }, moderator.id, now),
  ).rejects.toMatchObject({ code: 'schedules.stopInUse' });
});

it('renames a stop in use', async () => {
  const record = { ...usedStop, nameEn: 'Chandpur Ghat' };

  await saveStop.run({ record }, moderator.id, now);

  expect(await readRecord(`stops/${usedStop.id}`)).toEqual(record);
});
