import { useState } from 'react';
import uuid from 'react-native-uuid';

/** Returns one id for the lifetime of a form, so that a retry never creates a second record. */
export function useRequestId(): string {
  const [requestId] = useState(() => uuid.v4());
  return requestId;
}
