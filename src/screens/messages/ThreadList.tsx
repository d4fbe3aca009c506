import type { User } from '../../domain/accounts/user';

export function ThreadList(_props: { user: User }) {
  return null;
}
