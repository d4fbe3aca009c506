import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/form/FormScrollView';
import { Column } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { reportListingContract } from '../../domain/moderation/contracts';
import { useCallableMutation } from '../../hooks/useCallable';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useListing } from '../../hooks/useListing';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { OfflineBanner } from '../common/OfflineBanner';
import { ReasonFields, useReasonForm } from '../common/ReasonFields';

export function ReportListingScreen({
  route,
  navigation,
}: ScreenProps<'ReportListing'>) {
  const { listingId } = route.params;
  const { t } = useFormatter();
  const { showToast } = useDialogs();
  const requireAccount = useRequireAccount();
  const isOnline = useIsOnline();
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

  return (
    <Screen
      title={t('moderation.report.title')}
      background="card"
      banner={<OfflineBanner reason={t('moderation.report.offline')} />}
      footer={
        <Column gap="sm">
          <ErrorNotice error={report.error} />
          <Button
            label={t('moderation.report.submit')}
            isLoading={report.isPending}
            isDisabled={!isOnline}
            onPress={submitReport}
          />
        </Column>
      }
    >
      <FormScrollView submitCount={formState.submitCount}>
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
      </FormScrollView>
    </Screen>
  );
}
