import type { User } from '../accounts/user';
import type { ListingKind } from '../categories/category';
import type { Listing } from './listing';

const BOOKABLE_KINDS: ListingKind[] = [
  'doctor',
  'hotel',
  'rental',
  'service',
  'wedding',
  'lawyer',
];

export function isBookableKind(kind: ListingKind): boolean {
  return BOOKABLE_KINDS.includes(kind);
}

/** Returns what `viewer` may do with `listing`. A guest (null) signs in before doing it. */
export function getListingPermissions(
  listing: Listing,
  viewer: Pick<User, 'id' | 'role'> | null,
) {
  const hasOwner = listing.ownerId !== null;
  const isOwner = hasOwner && listing.ownerId === viewer?.id;
  const isVisitor = listing.status === 'approved' && !isOwner;
  return {
    canBook: isVisitor && hasOwner && isBookableKind(listing.kind),
    canMessage: isVisitor && hasOwner && listing.kind !== 'contact',
    canReport: isVisitor,
    canClaim: isVisitor && !hasOwner,
    canEdit: isOwner || (!hasOwner && viewer?.role === 'moderator'),
  };
}

export type ListingPermissions = ReturnType<typeof getListingPermissions>;
