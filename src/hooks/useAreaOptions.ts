import type { Option } from '../components/OptionSheet';
import { AREAS, type AreaId } from '../domain/geo/areas';
import { useFormatter } from '../i18n/useFormatter';

export function useAreaOptions(): Option<AreaId>[] {
  const { formatName } = useFormatter();
  return AREAS.map(area => ({
    value: area.id,
    label: formatName(area),
    aliases: [area.name, area.nameEn, ...area.aliases],
  }));
}
