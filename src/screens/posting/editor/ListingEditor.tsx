import { StyleSheet, View } from 'react-native';
import { FormScrollView } from '../../../components/form/FormScrollView';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { isContentApproved } from '../../../domain/posting/transitions';
import { useDialogs } from '../../../hooks/useDialogs';
import {
  useDiscardConfirmation,
  useDiscardGuard,
} from '../../../hooks/useDiscardGuard';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { OfflineBanner } from '../../common/OfflineBanner';
import { ModeratorReason } from '../ModeratorReason';
import { CategoryStep } from './CategoryStep';
import { DetailsStep } from './DetailsStep';
import { EditorFooter } from './EditorFooter';
import { PhotosStep } from './PhotosStep';
import { StepHeader, StepProgress } from './StepHeader';
import { SummaryStep } from './SummaryStep';
import type { EditorTarget } from './types';
import { useEditorSteps, type Step } from './useEditorSteps';
import { useListingForm } from './useListingForm';
import { useListingSave } from './useListingSave';

/** Tells an owner what submitting will do. */
function ReviewNotice({
  listing,
  step,
}: Pick<EditorTarget, 'listing'> & { step: Step }) {
  const { t } = useFormatter();
  if (listing && isContentApproved(listing.status) && step !== 'photos') {
    return <Notice message={t('posting.editor.editNeedsReview')} />;
  }
  return step === 'summary' ? (
    <Notice
      icon="shield-checkmark-outline"
      message={t('posting.editor.needsReview')}
    />
  ) : null;
}

export function ListingEditor({
  title,
  ...target
}: EditorTarget & { title: string }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const discardConfirmation = useDiscardConfirmation();
  const input = useListingForm(target);
  const { form } = input;
  const steps = useEditorSteps(form);
  const { step, goToStep, openedParentId = target.categoryId } = steps;
  const { allowExit } = useDiscardGuard(
    input.hasChanges && steps.isAtStart,
    input.clearUnsentInput,
  );
  const save = useListingSave(target.listing?.id ?? null, input, () => {
    allowExit();
    navigation.popTo(target.isUnclaimed ? 'UnclaimedListings' : 'MyListings');
  });

  async function discardRestoredInput() {
    if (await requestConfirmation(discardConfirmation)) {
      input.resetInput();
      steps.resetSteps();
    }
  }

  return (
    <Screen
      title={title}
      background="card"
      banner={<OfflineBanner reason={t('posting.editor.offline')} />}
      footer={
        step !== 'category' && (
          <EditorFooter
            target={target}
            steps={steps}
            save={save}
            hasChanges={input.hasChanges}
          />
        )
      }
    >
      <StepProgress step={step} />
      <FormScrollView key={step} submitCount={steps.failedAttemptCount}>
        <StepHeader step={step} />
        {input.isRestored && step === 'details' && (
          <Notice
            icon="time-outline"
            message={t('posting.editor.restored')}
            action={{
              label: t('posting.editor.startOver'),
              onPress: discardRestoredInput,
            }}
          />
        )}
        {target.listing && step !== 'summary' && (
          <ModeratorReason listing={target.listing} />
        )}
        {!target.isUnclaimed && (
          <ReviewNotice listing={target.listing} step={step} />
        )}
        {step === 'category' && (
          <CategoryStep
            parentId={openedParentId}
            onParentChange={steps.setOpenedParentId}
            onSelect={category => {
              input.selectCategory(category);
              goToStep('details');
            }}
          />
        )}
        {step === 'details' && (
          <DetailsStep
            form={form}
            isUnclaimed={target.isUnclaimed}
            onChangeCategory={() => goToStep('category')}
          />
        )}
        {step === 'photos' && (
          <PhotosStep
            form={form}
            isUnclaimed={target.isUnclaimed}
            onUnfinishedChange={steps.setHasUnfinishedUploads}
          />
        )}
        {step === 'summary' && (
          <SummaryStep
            content={input.schema.parse(form.getValues())}
            onEdit={goToStep}
          />
        )}
      </FormScrollView>
      {/* Blocks edits that the request in flight would not include. */}
      {save.pendingMode && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Screen>
  );
}
