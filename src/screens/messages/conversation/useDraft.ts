import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { z } from 'zod';
import { SECOND_MS } from '../../../domain/time/dhakaTime';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useStoredValue } from '../../../hooks/useStoredValue';

const draftSchema = z.string();

/** Holds the composer's text, and keeps it on the phone until it is sent. */
export function useDraft(conversationKey: string) {
  const isForeground = useIsForeground();
  const [storedText = '', storeText] = useStoredValue({
    scope: 'account',
    key: `messageDraft:${conversationKey}`,
    schema: draftSchema,
  });
  const [text, setText] = useState(storedText);
  const storeTextDebounced = useDebouncedCallback(storeText, SECOND_MS);

  // Saves on unmount and on entering the background, where Android pauses timers.
  useEffect(
    () => () => storeTextDebounced.flush(),
    [storeTextDebounced, isForeground],
  );

  function changeText(newText: string) {
    setText(newText);
    storeTextDebounced(newText || undefined);
  }

  return [text, changeText] as const;
}
