import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { useLocation } from '../../hooks/useLocation';
import { usePreference } from '../../hooks/usePreference';
import { useFormatter } from '../../i18n/useFormatter';
import { AreaSheet } from './AreaSheet';

/** Explains why a list shows no distances, and offers the remedy. */
export function LocationPrompt() {
  const { t, formatArea } = useFormatter();
  const { status, requestLocation } = useLocation();
  const [areaId] = usePreference('areaId');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (status === 'located' || status === 'locating') {
    return null;
  }
  if (status === 'denied' || status === 'blocked') {
    const label = t(
      status === 'blocked' ? 'common.openSettings' : 'common.location.allow',
    );
    return (
      <Notice
        icon="navigate-outline"
        message={t('common.location.denied')}
        action={{ label, onPress: requestLocation }}
      />
    );
  }
  return (
    <>
      <Notice
        icon="location-outline"
        message={
          areaId
            ? t('common.location.fromArea', { area: formatArea(areaId) })
            : t('common.location.unavailable')
        }
        action={{
          label: t('common.location.chooseArea'),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && <AreaSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
