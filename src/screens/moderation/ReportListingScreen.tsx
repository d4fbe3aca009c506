import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { reportListingContract } from '../../domain/moderation/contracts';
import { useCallableMutation } from '../../hooks/useCallable';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useListing } from '../../hooks/useListing';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { FormScreen } from '../common/FormScreen';
import { MissingListingScreen } from '../common/MissingListingScreen';
import { ReasonFields, useReasonForm } from '../common/ReasonFields';

export function ReportListingScreen({
  route,
  navigation,
}: ScreenProps<'ReportListing'>) {
  const { listingId } = route.params;
  const { t } = useFormatter();
  const { showToast } = useDialogs();
  const requireAccount = useRequireAccount();
  const listingQuery = useListing(listingId);
  const { control, handleSubmit, formState } = useReasonForm();
  const { allowExit } = useDiscardGuard(formState.isDirty);
  const report = useCallableMutation(reportListingContract);

  function closeScreen() {
    // This report may have paused the listing.
    void listingQuery.refetch();
    allowExit();
    showToast(t('moderation.report.done'));
    navigation.goBack();
  }

  const submitReport = handleSubmit(async ({ reason }) => {
    if (await requireAccount({ needsPhone: true })) {
      report.mutate({ listingId, reason }, { onSuccess: closeScreen });
    }
  });

  // After a submit, a null listing may be the result of this report.
  if (listingQuery.data === null && report.isIdle) {
    return <MissingListingScreen state={listingQuery} />;
  }

  return (
    <FormScreen
      title={t('moderation.report.title')}
      offlineReason={t('moderation.report.offline')}
      submitLabel={t('moderation.report.submit')}
      formState={formState}
      mutation={report}
      onSubmit={submitReport}
    >
      <Column>
        <AppText variant="small" color="textCaption">
          {listingQuery.data?.title}
        </AppText>
        <AppText role="heading" variant="title">
          {t('moderation.report.question')}
        </AppText>
      </Column>
      <ReasonFields
        control={control}
        presets={t('moderation.report.presets', { returnObjects: true })}
      />
      <Notice
        icon="lock-closed-outline"
        message={t('moderation.report.privacy')}
      />
    </FormScreen>
  );
}
