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

type Viewer = Pick<User, 'id' | 'role'> | null;

/** Moderators edit a listing until it has an owner. */
export function canEditListing(
  { ownerId }: Pick<Listing, 'ownerId'>,
  viewer: Viewer,
): boolean {
  return ownerId === null
    ? viewer?.role === 'moderator'
    : ownerId === viewer?.id;
}

/** Returns what `viewer` may do with `listing`. A guest (null) signs in before doing it. */
export function getListingPermissions(listing: Listing, viewer: Viewer) {
  const hasOwner = listing.ownerId !== null;
  const isOwner = hasOwner && listing.ownerId === viewer?.id;
  const isVisitor = listing.status === 'approved' && !isOwner;
  return {
    canBook: isVisitor && hasOwner && isBookableKind(listing.kind),
    canMessage: isVisitor && hasOwner && listing.kind !== 'contact',
    canReport: isVisitor,
    canClaim: isVisitor && !hasOwner,
    canEdit: canEditListing(listing, viewer),
  };
}

export type ListingPermissions = ReturnType<typeof getListingPermissions>;
