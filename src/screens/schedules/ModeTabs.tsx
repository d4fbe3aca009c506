import { UnderlineTabs } from '../../components/UnderlineTabs';
import {
  TRANSPORT_MODES,
  type TransportMode,
} from '../../domain/schedules/schedule';
import { useFormatter } from '../../i18n/useFormatter';
import { MODE_APPEARANCES } from '../common/modeAppearances';

export const DEFAULT_MODE: TransportMode = 'train';

export function useModeOptions() {
  const { t } = useFormatter();
  return TRANSPORT_MODES.map(mode => ({
    value: mode,
    label: t(`schedules.modes.${mode}`),
    icon: MODE_APPEARANCES[mode].icon,
  }));
}

interface ModeTabsProps {
  value: TransportMode;
  onChange(mode: TransportMode): void;
}

export function ModeTabs(props: ModeTabsProps) {
  return <UnderlineTabs tabs={useModeOptions()} {...props} />;
}
