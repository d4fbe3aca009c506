import { useMutation, useMutationState } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import uuid from 'react-native-uuid';
import { z } from 'zod';
import { hasErrorCode } from '../../../domain/callables/AppError';
import { openThreadContract } from '../../../domain/messages/contracts';
import type {
  ListenedMessage,
  OutboxMessage,
} from '../../../domain/messages/timeline';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRuntime } from '../../../hooks/useRuntime';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { invokeCallable } from '../../../services/callables';
import { sendMessage } from '../../../services/messages/messages';
import type { ConversationTarget } from './conversationTarget';

const entrySchema = z.object({
  id: z.string(),
  senderId: z.string(),
  body: z.string(),
  sentAt: z.number(),
});
const entriesSchema = z.array(entrySchema).catch([]);

type Entry = z.infer<typeof entrySchema>;

/** Keeps unconfirmed messages on the phone, so that they outlive the screen and the app. */
function useStoredEntries(conversationKey: string) {
  const { storedValues } = useRuntime();
  const key = `messageOutbox:${conversationKey}`;
  const [entries = [], setEntries] = useStoredValue({
    scope: 'account',
    key,
    schema: entriesSchema,
  });
  // Reads the store, because a send can finish after later renders or after unmounting.
  const updateEntries = useCallback(
    (update: (current: Entry[]) => Entry[]) => {
      const updated = update(
        entriesSchema.parse(storedValues.getState().account[key]),
      );
      setEntries(updated.length > 0 ? updated : undefined);
    },
    [storedValues, key, setEntries],
  );
  const removeEntry = useCallback(
    (id: string) =>
      updateEntries(current => current.filter(entry => entry.id !== id)),
    [updateEntries],
  );
  const addEntry = (entry: Entry) =>
    updateEntries(current => [...current, entry]);
  return { entries, addEntry, removeEntry };
}

/** Sends messages in order, and creates the thread with the first one. */
export function useOutbox(
  { key, subject, thread, side }: ConversationTarget,
  listenedMessages: ListenedMessage[] | undefined,
) {
  const { clients, adapters } = useRuntime();
  const { showError } = useDialogs();
  const { entries, addEntry, removeEntry } = useStoredEntries(key);
  const mutationKey = ['sendMessage', key];

  const delivery = useMutation({
    mutationKey,
    scope: { id: mutationKey.join() },
    async mutationFn({ id, senderId, body }: Entry) {
      const { threadId } = thread
        ? { threadId: thread.id }
        : await invokeCallable(clients, openThreadContract, {
            listingId: subject.listingId,
          });
      await sendMessage(clients, {
        id,
        threadId,
        senderId,
        senderSide: side,
        body,
      });
    },
    onSuccess: (_result, { id }) => removeEntry(id),
    onError(error) {
      // The failed bubble explains a network error, and a toast would cover its retry button.
      if (!hasErrorCode(error, 'common.network')) {
        showError(error);
      }
    },
  });
  const sendingIds = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => entrySchema.parse(state.variables).id,
  });

  // A write that has timed out may still commit.
  const confirmedId = entries.find(({ id }) =>
    listenedMessages?.some(message => message.id === id && !message.isPending),
  )?.id;
  useEffect(() => {
    if (confirmedId) {
      removeEntry(confirmedId);
    }
  }, [confirmedId, removeEntry]);

  const messages = entries.map<OutboxMessage>(entry => ({
    ...entry,
    status: sendingIds.includes(entry.id) ? 'sending' : 'failed',
  }));
  // A new thread's first message is delivered before its listener reports it.
  if (delivery.isSuccess && !listenedMessages?.length) {
    messages.push({ ...delivery.variables, status: 'sending' });
  }

  return {
    messages,
    submitMessage(senderId: string, body: string) {
      const entry = {
        id: uuid.v4(),
        senderId,
        body,
        sentAt: adapters.clock.now(),
      };
      delivery.mutate(entry);
      addEntry(entry);
    },
    retryMessage(id: string) {
      const entry = entries.find(candidate => candidate.id === id);
      if (entry) {
        delivery.mutate(entry);
      }
    },
    discardMessage: removeEntry,
  };
}
