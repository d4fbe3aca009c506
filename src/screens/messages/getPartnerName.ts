import type { TFunction } from 'i18next';
import type { ThreadSide } from '../../domain/messages/message';
import type { Thread, ThreadSubject } from '../../domain/messages/thread';

/** A thread, or its subject alone before the first message. */
export type ThreadHeading = ThreadSubject &
  Partial<Pick<Thread, 'residentName'>>;

/** Returns the name that `viewerSide` sees for the other side. */
export function getPartnerName(
  { kind, listingTitle, residentName }: ThreadHeading,
  viewerSide: ThreadSide,
  t: TFunction,
): string {
  const responderName =
    kind === 'support' ? t('messages.support.team') : listingTitle;
  const name = viewerSide === 'resident' ? responderName : residentName;
  return name || t('messages.deletedAccount');
}
