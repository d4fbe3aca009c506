import type { User } from '../../domain/accounts/user';

export function MyBookings(_props: { user: User }) {
  return null;
}
