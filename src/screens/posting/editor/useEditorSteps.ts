import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ListingFormValues } from '../../../domain/posting/formValues';
import { useDialogs } from '../../../hooks/useDialogs';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ListingForm } from './types';

export const STEPS = ['category', 'details', 'photos', 'summary'] as const;
export type Step = (typeof STEPS)[number];

const STEP_FIELDS: Record<Step, (keyof ListingFormValues)[]> = {
  category: ['categoryId'],
  details: ['title', 'attrs', 'priceBDT', 'phone', 'description', 'hours'],
  photos: ['photos', 'area', 'address', 'lat'],
  summary: [],
};

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Tracks the current step. Going back returns to the previous step before it leaves the screen. */
export function useEditorSteps({
  getValues,
  trigger,
  subscribe,
  clearErrors,
}: ListingForm) {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const getFirstStep = (): Step =>
    getValues('categoryId') ? 'details' : 'category';
  const [step, setStep] = useState(getFirstStep);
  const [previousSteps, setPreviousSteps] = useState<Step[]>([]);
  /** The category that the user opened in the category step: null for the top level, undefined for none yet. */
  const [openedParentId, setOpenedParentId] = useState<string | null>();
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);
  const [hasUnfinishedUploads, setHasUnfinishedUploads] = useState(false);

  /** Tells the user and returns false while leaving the step would drop a photo. */
  function checkUploadsFinished(): boolean {
    if (hasUnfinishedUploads) {
      showToast(t('posting.photos.unfinished'), { isError: true });
    }
    return !hasUnfinishedUploads;
  }

  function showStep(newStep: Step, newPreviousSteps: Step[]) {
    clearErrors();
    setFailedAttemptCount(0);
    setOpenedParentId(undefined);
    setStep(newStep);
    setPreviousSteps(newPreviousSteps);
  }

  function goToStep(newStep: Step) {
    if (checkUploadsFinished()) {
      const visitedSteps = [...previousSteps, step, newStep];
      showStep(newStep, visitedSteps.slice(0, visitedSteps.indexOf(newStep)));
    }
  }

  async function completeStep(nextStep: Step) {
    if (await trigger(STEP_FIELDS[step])) {
      goToStep(nextStep);
    } else {
      setFailedAttemptCount(count => count + 1);
    }
  }

  // After a failed attempt, each change revalidates the step, since some rules span two fields.
  useEffect(() => {
    if (failedAttemptCount > 0) {
      return subscribe({
        formState: { values: true },
        callback() {
          void trigger(STEP_FIELDS[step]);
        },
      });
    }
  }, [failedAttemptCount, step, subscribe, trigger]);

  const previousStep = previousSteps.at(-1);
  const isAtStart = previousStep === undefined && !openedParentId;
  usePreventRemove(!isAtStart, ({ data: { action } }) => {
    const isBackAction = BACK_ACTION_TYPES.includes(action.type);
    if (isBackAction && openedParentId) {
      setOpenedParentId(null);
    } else if (isBackAction && previousStep) {
      goToStep(previousStep);
    } else {
      navigation.dispatch(action);
    }
  });

  return {
    step,
    isAtStart,
    openedParentId,
    setOpenedParentId,
    failedAttemptCount,
    goToStep,
    completeStep,
    resetSteps: () => showStep(getFirstStep(), []),
    setHasUnfinishedUploads,
    checkUploadsFinished,
  };
}

export type EditorSteps = ReturnType<typeof useEditorSteps>;
