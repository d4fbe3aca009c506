import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/form/SwitchField';
import { ScrollContent } from '../../components/ScrollContent';
import { getEligibleDate, type DonorProfile } from '../../domain/blood/donor';
import { getDhakaDate, toTimestamp } from '../../domain/time/dhakaTime';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { deleteDonorProfile, updateDonorProfile } from '../../services/blood';
import { DonorStatusCard } from './DonorStatusCard';
import { useDonorMutation } from './useDonorMutation';

export function OwnDonorProfile({ profile }: { profile: DonorProfile }) {
  const { t, formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const startOfToday = toTimestamp(getDhakaDate(useNow()));
  const { showError } = useDialogs();
  const availabilityUpdate = useDonorMutation(updateDonorProfile);
  const donation = useAction(
    useDonorMutation(updateDonorProfile),
    t('blood.donation.done'),
  );
  const deletion = useAction(
    useDonorMutation(deleteDonorProfile),
    t('common.deleted'),
  );
  const { userId } = profile;

  function recordDonation() {
    void donation.performAction(
      { userId, lastDonatedAt: startOfToday },
      {
        title: t('blood.donation.title'),
        message: t('blood.donation.message', {
          date: formatDate(getEligibleDate(startOfToday)),
        }),
        confirmLabel: t('blood.donation.confirm'),
      },
    );
  }

  function deleteProfile() {
    void deletion.performAction(userId, {
      title: t('blood.deletion.title'),
      message: t('blood.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  }

  return (
    <ScrollContent>
      <DonorStatusCard profile={profile} />
      <Card>
        <SwitchRow
          label={t('blood.profile.available')}
          hint={t('blood.profile.availableHint')}
          value={profile.available}
          isDisabled={!isOnline}
          onChange={available =>
            availabilityUpdate
              .mutateAsync({ userId, available })
              .catch(showError)
          }
        />
      </Card>
      {profile.lastDonatedAt !== startOfToday && (
        <Button
          label={t('blood.donation.action')}
          icon="water"
          isDisabled={!isOnline}
          onPress={recordDonation}
        />
      )}
      <Button
        label={t('blood.profile.edit')}
        icon="create-outline"
        variant="secondary"
        onPress={() => navigation.navigate('DonorForm')}
      />
      <Button
        label={t('blood.deletion.action')}
        variant="dangerLink"
        isDisabled={!isOnline}
        onPress={deleteProfile}
      />
    </ScrollContent>
  );
}
