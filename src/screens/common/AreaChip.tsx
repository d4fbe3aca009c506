import { MenuChip } from '../../components/MenuChip';
import type { AreaId } from '../../domain/geo/areas';
import { useAreaOptions } from '../../hooks/useAreaOptions';
import { useFormatter } from '../../i18n/useFormatter';

interface AreaChipProps {
  value: AreaId | null;
  onChange(areaId: AreaId | null): void;
}

export function AreaChip(props: AreaChipProps) {
  const { t } = useFormatter();
  return (
    <MenuChip
      {...props}
      label={t('common.area')}
      clearLabel={t('common.allAreas')}
      options={useAreaOptions()}
    />
  );
}
