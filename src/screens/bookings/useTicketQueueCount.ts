import { MODERATORS_PROVIDER_ID } from '../../domain/bookings/booking';
import { useIsModerator } from '../editors/ModeratorGate';
import { usePendingCount } from './usePendingCount';

export function useTicketQueueCount(): number {
  return usePendingCount(useIsModerator() ? MODERATORS_PROVIDER_ID : null);
}
