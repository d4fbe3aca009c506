import { accountsRoutes } from '../screens/accounts/routes';
import { bloodRoutes } from '../screens/blood/routes';
import { bookingsRoutes } from '../screens/bookings/routes';
import { claimsRoutes } from '../screens/claims/routes';
import { contentRoutes } from '../screens/content/routes';
import { deletionRoutes } from '../screens/deletion/routes';
import { matrimonyRoutes } from '../screens/matrimony/routes';
import { messagesRoutes } from '../screens/messages/routes';
import { moderationRoutes } from '../screens/moderation/routes';
import { notificationsRoutes } from '../screens/notifications/routes';
import { postingRoutes } from '../screens/posting/routes';
import { schedulesRoutes } from '../screens/schedules/routes';
import { searchRoutes } from '../screens/search/routes';
import { directoryRoutes } from './directoryRoutes';

/** Every stack screen above the tabs. */
export const routes = {
  ...directoryRoutes,
  ...searchRoutes,
  ...accountsRoutes,
  ...deletionRoutes,
  ...claimsRoutes,
  ...postingRoutes,
  ...moderationRoutes,
  ...bookingsRoutes,
  ...schedulesRoutes,
  ...notificationsRoutes,
  ...bloodRoutes,
  ...matrimonyRoutes,
  ...messagesRoutes,
  ...contentRoutes,
};
