import type { User } from '../../domain/accounts/user';

export function Inbox(_props: { user: User }) {
  return null;
}
