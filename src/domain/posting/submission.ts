import { isInsideDistrict } from '../geo/areas';
import { hasCoordinates } from '../geo/coordinates';
import { listingContentSchema, type ListingContent } from '../listings/listing';

function createIssue(path: string, messageKey: string) {
  return { path: path.split('.'), params: { messageKey } };
}

function hasOrderedPayRange({ kind, attrs }: ListingContent): boolean {
  return (
    kind !== 'job' || (attrs.payMinBDT ?? 0) <= (attrs.payMaxBDT ?? Infinity)
  );
}

export function isOnlineJob({
  kind,
  attrs,
}: {
  kind: string;
  attrs: Record<string, unknown>;
}): boolean {
  return kind === 'job' && attrs.jobType === 'online';
}

/** What a moderator may publish. Like an imported row, it may lack an address, a pin and hours. */
export const unclaimedContentSchema = listingContentSchema
  .refine(
    ({ lat, lng }) => (lat === null) === (lng === null),
    createIssue('lat', 'posting.validation.pinRequired'),
  )
  .refine(
    content => !hasCoordinates(content) || isInsideDistrict(content),
    createIssue('lat', 'posting.validation.pinOutsideDistrict'),
  )
  .refine(
    ({ photos }) => new Set(photos).size === photos.length,
    createIssue('photos', 'validation.invalid'),
  )
  .refine(
    hasOrderedPayRange,
    createIssue('attrs.payMaxBDT', 'posting.validation.payRange'),
  );

/** What an owner may submit for review. */
export const submittedContentSchema = unclaimedContentSchema
  .refine(
    ({ kind, hours }) => kind !== 'doctor' || hours.length > 0,
    createIssue('hours', 'posting.validation.hoursRequired'),
  )
  .refine(
    content => isOnlineJob(content) || content.address !== '',
    createIssue('address', 'validation.required'),
  )
  .refine(
    content => isOnlineJob(content) || content.lat !== null,
    createIssue('lat', 'posting.validation.pinRequired'),
  );
