import { onDocumentCreated } from 'firebase-functions/firestore';
import { syncThread } from './syncThread';

export const onMessageCreated = onDocumentCreated(
  { document: 'threads/{threadId}/messages/{messageId}', retry: true },
  ({ params }) => syncThread(params.threadId, Date.now()),
);
