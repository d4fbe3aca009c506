import type { ServerFeature } from './core/feature';
import { accountsFeature } from './accounts/feature';
import { bloodFeature } from './blood/feature';
import { bookingsFeature } from './bookings/feature';
import { claimsFeature } from './claims/feature';
import { contentFeature } from './content/feature';
import { listingIndexFeature } from './listingIndex/feature';
import { matrimonyFeature } from './matrimony/feature';
import { messagesFeature } from './messages/feature';
import { moderationFeature } from './moderation/feature';
import { notificationsFeature } from './notifications/feature';
import { photosFeature } from './photos/feature';
import { postingFeature } from './posting/feature';
import { schedulesFeature } from './schedules/feature';

/** The features that hold data, in the order in which their maintenance steps and account hooks run. */
export const dataFeatures: ServerFeature[] = [
  bookingsFeature,
  schedulesFeature,
  postingFeature,
  claimsFeature,
  bloodFeature,
  matrimonyFeature,
  messagesFeature,
  moderationFeature,
  contentFeature,
  photosFeature,
  notificationsFeature,
  accountsFeature,
  listingIndexFeature,
];
