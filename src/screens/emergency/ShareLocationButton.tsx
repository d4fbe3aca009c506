import { useState } from 'react';
import { Button } from '../../components/Button';
import { getMapUrl } from '../../domain/geo/regions';
import { useDialogs } from '../../hooks/useDialogs';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useRuntime } from '../../hooks/useRuntime';
import { useFormatter } from '../../i18n/useFormatter';

export function ShareLocationButton() {
  const { t } = useFormatter();
  const { location } = useRuntime();
  const { shareText } = useExternalActions();
  const { showToast } = useDialogs();
  const [isLocating, setIsLocating] = useState(false);

  async function shareLocation() {
    setIsLocating(true);
    await location.getState().requestLocation();
    setIsLocating(false);
    const { position } = location.getState();
    if (position) {
      await shareText(
        t('emergency.locationMessage', { url: getMapUrl(position) }),
      );
    } else {
      showToast(t('emergency.locationFailed'), { isError: true });
    }
  }

  return (
    <Button
      variant="secondary"
      icon="share-social-outline"
      label={t('emergency.shareLocation')}
      isLoading={isLocating}
      onPress={shareLocation}
    />
  );
}
