import '../emulators/environment';
import { createAccount } from './createAccount';
import { loadSampleDirectory } from './directory';
import { SAMPLE_LOGINS } from './logins';
import { loadSampleBlood } from './blood';
import { loadSampleBookings } from './bookings';
import { loadSampleContent } from './content';
import { loadSampleMatrimony } from './matrimony';
import { loadSampleMessages } from './messages';
import { loadSampleModeration } from './moderation';
import { loadSampleNotifications } from './notifications';
import { loadSamplePosting } from './posting';
import { loadSampleSchedules } from './schedules';

/** Fills empty emulators with the sample district. */
export async function loadSampleDistrict(): Promise<void> {
  const context = { now: Date.now() };
  await Promise.all(
    Object.entries(SAMPLE_LOGINS).map(([login, fields]) =>
      createAccount({ id: `sample-${login}`, ...fields }),
    ),
  );
  await loadSampleDirectory(context);
  await loadSampleContent(context);
  await loadSamplePosting(context);
  await loadSampleModeration(context);
  await loadSampleSchedules(context);
  await loadSampleBookings(context);
  await loadSampleBlood(context);
  await loadSampleMatrimony(context);
  await loadSampleMessages(context);
  await loadSampleNotifications(context);
}
