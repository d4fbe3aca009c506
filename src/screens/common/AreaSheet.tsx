import { OptionSheet } from '../../components/OptionSheet';
import type { AreaId } from '../../domain/geo/areas';
import { useAreaOptions } from '../../hooks/useAreaOptions';
import { useLocation } from '../../hooks/useLocation';
import { usePreference } from '../../hooks/usePreference';
import { useFormatter } from '../../i18n/useFormatter';

/** Lets the user sort lists from the device's position or from an area. */
export function AreaSheet({ onClose }: { onClose(): void }) {
  const { t } = useFormatter();
  const { position, requestLocation, selectArea } = useLocation();
  const [areaId] = usePreference('areaId');
  const areaOptions = useAreaOptions();
  return (
    <OptionSheet<AreaId | 'device'>
      title={t('common.location.yourArea')}
      options={[
        {
          value: 'device',
          label: t('common.location.useDevice'),
          icon: 'navigate',
        },
        ...areaOptions,
      ]}
      value={position ? 'device' : (areaId ?? undefined)}
      onSelect={value =>
        value === 'device' ? requestLocation() : selectArea(value)
      }
      onClose={onClose}
    />
  );
}
