import { useEffect, useEffectEvent, useRef, useState } from 'react';
import uuid from 'react-native-uuid';
import { useDebouncedCallback } from 'use-debounce';
import { z } from 'zod';
import type { Category } from '../../../domain/categories/category';
import {
  listingFormValuesSchema,
  ownerFormSchema,
  unclaimedFormSchema,
} from '../../../domain/posting/formValues';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useStoredValue } from '../../../hooks/useStoredValue';
import type { EditorTarget } from './types';
import { usePrefill } from './usePrefill';

const STORE_INTERVAL_MS = 500;

/** `requestId` is stored too, so that a retry after a restart finds its own listing. */
const unsentInputSchema = z.object({
  requestId: z.string(),
  values: listingFormValuesSchema,
});

/** Returns the editor's form, and keeps its unsent input on the phone. */
export function useListingForm(target: EditorTarget) {
  const { getInitialValues, getUpdatedTitle, prefillCategory } =
    usePrefill(target);
  const [unsentInput, setUnsentInput] = useStoredValue({
    scope: 'account',
    key: `${target.isUnclaimed ? 'unclaimedListingInput' : 'listingInput'}:${target.listing?.id ?? 'new'}`,
    schema: unsentInputSchema,
  });
  const [initialValues] = useState(getInitialValues);
  const [requestId, setRequestId] = useState(
    () => unsentInput?.requestId ?? uuid.v4(),
  );
  const [isRestored, setIsRestored] = useState(unsentInput !== undefined);
  const [hasChanges, setHasChanges] = useState(isRestored);
  // `formState.isDirty` would count prefilled values and newly mounted fields as changes.
  const unchangedJson = useRef(JSON.stringify(initialValues));
  const schema = target.isUnclaimed ? unclaimedFormSchema : ownerFormSchema;
  const form = useSchemaForm(schema, unsentInput?.values ?? initialValues);

  const storeInput = useDebouncedCallback(
    () =>
      setUnsentInput(
        hasChanges
          ? {
              requestId,
              values: listingFormValuesSchema.parse(form.getValues()),
            }
          : undefined,
      ),
    STORE_INTERVAL_MS,
    { maxWait: STORE_INTERVAL_MS },
  );

  const handleChange = useEffectEvent((fieldName?: string) => {
    if (fieldName === 'area') {
      form.setValue('title', getUpdatedTitle(form.getValues()));
    }
    setHasChanges(JSON.stringify(form.getValues()) !== unchangedJson.current);
    storeInput();
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => handleChange(name),
      }),
    [subscribe],
  );

  function selectCategory(category: Category) {
    const values = prefillCategory(form.getValues(), category);
    if (!hasChanges && !target.listing) {
      unchangedJson.current = JSON.stringify(values);
    }
    form.reset(values);
  }

  function clearUnsentInput() {
    unchangedJson.current = JSON.stringify(form.getValues());
    storeInput.cancel();
    setUnsentInput(undefined);
  }

  /** Makes the next save of a new listing create another document. */
  function renewRequestId() {
    setRequestId(uuid.v4());
    storeInput();
  }

  function resetInput() {
    const values = getInitialValues();
    unchangedJson.current = JSON.stringify(values);
    form.reset(values);
    setIsRestored(false);
    renewRequestId();
  }

  return {
    form,
    schema,
    requestId,
    isRestored,
    hasChanges,
    selectCategory,
    clearUnsentInput,
    renewRequestId,
    resetInput,
  };
}

export type ListingInput = ReturnType<typeof useListingForm>;
