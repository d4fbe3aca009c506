import type { Thread } from '../../../src/domain/messages/thread';
import { deleteBlocksOfAccount } from '../blocks/records';
import { db } from '../core/admin';
import { deleteDocuments, readPages, requireRecord } from '../core/documents';
import { deleteNotificationsAbout } from '../notifications/records';
import {
  getMessageCollection,
  getPresenceCollection,
  threadCollection,
} from './records';
import { syncThread } from './syncThread';

/** The fields that identify each member. A listing's title is often its owner's name. */
export const ANONYMIZED_FIELDS = {
  residentId: { residentId: null, residentName: '' },
  providerId: {
    providerId: null,
    listingId: null,
    listingTitle: '',
    categoryId: null,
  },
} satisfies Record<string, Partial<Thread>>;

type MemberField = keyof typeof ANONYMIZED_FIELDS;

async function* readThreads(fieldPath: string, uid: string) {
  for await (const page of readPages(
    threadCollection.where(fieldPath, '==', uid),
  )) {
    yield* page.map(snapshot => requireRecord<Thread>(snapshot));
  }
}

export async function deletePresence(uid: string): Promise<void> {
  await db.collection('agentPresence').doc(uid).delete();
  await deleteDocuments(
    db.collectionGroup('presence').where('userId', '==', uid),
  );
}

/** Deletes the thread document last, so that an interrupted purge finds it again. */
async function deleteThread(threadId: string): Promise<void> {
  await deleteDocuments(getMessageCollection(threadId));
  await deleteDocuments(getPresenceCollection(threadId));
  await threadCollection.doc(threadId).delete();
}

/** Keeps the thread, closed and anonymised, only while it holds another member's messages. */
async function removeMember(
  thread: Thread,
  memberField: MemberField,
  now: number,
): Promise<void> {
  await deleteNotificationsAbout(thread.id);
  const hasTwoMembers = !!thread.residentId && !!thread.providerId;
  const messages = await getMessageCollection(thread.id).limit(1).get();
  if (!hasTwoMembers || messages.empty) {
    await deleteThread(thread.id);
    return;
  }
  await syncThread(thread.id, now, {
    ...ANONYMIZED_FIELDS[memberField],
    blockerIds: [],
    isClosed: true,
  });
}

export async function purgeMessages(uid: string, now: number): Promise<void> {
  await deletePresence(uid);
  await deleteDocuments(
    db.collectionGroup('messages').where('senderId', '==', uid),
  );
  for (const memberField of ['residentId', 'providerId'] as const) {
    for await (const thread of readThreads(memberField, uid)) {
      await removeMember(thread, memberField, now);
    }
  }
  // An agent is not a member of the support threads whose preview quotes them.
  for await (const thread of readThreads('lastMessage.senderId', uid)) {
    await syncThread(thread.id, now);
  }
  await deleteBlocksOfAccount(uid);
}
