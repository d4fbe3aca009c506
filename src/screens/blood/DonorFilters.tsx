import { useState } from 'react';
import { PickerButton } from '../../components/form/PickerButton';
import { OptionSheet } from '../../components/OptionSheet';
import { SectionHeader } from '../../components/SectionHeader';
import type { BloodGroup } from '../../domain/blood/bloodGroups';
import type { AreaId } from '../../domain/geo/areas';
import { useAreaOptions } from '../../hooks/useAreaOptions';
import { useFormatter } from '../../i18n/useFormatter';
import { BloodGroupGrid } from './BloodGroupGrid';

export interface DonorFilter {
  bloodGroup?: BloodGroup;
  area: AreaId | null;
}

export interface DonorFilterProps {
  filter: DonorFilter;
  onFilterChange(filter: DonorFilter): void;
}

export function DonorFilters({ filter, onFilterChange }: DonorFilterProps) {
  const { t } = useFormatter();
  const [isAreaSheetOpen, setIsAreaSheetOpen] = useState(false);
  const areaOptions = [
    { value: null, label: t('common.allAreas') },
    ...useAreaOptions(),
  ];
  return (
    <>
      <SectionHeader title={t('blood.search.question')} />
      <BloodGroupGrid
        label={t('blood.search.question')}
        value={filter.bloodGroup}
        onChange={bloodGroup => onFilterChange({ ...filter, bloodGroup })}
      />
      <PickerButton
        label={t('common.area')}
        valueText={
          areaOptions.find(({ value }) => value === filter.area)?.label
        }
        icon="location-outline"
        onPress={() => setIsAreaSheetOpen(true)}
      />
      {isAreaSheetOpen && (
        <OptionSheet
          title={t('common.area')}
          options={areaOptions}
          value={filter.area}
          onSelect={area => onFilterChange({ ...filter, area })}
          onClose={() => setIsAreaSheetOpen(false)}
        />
      )}
    </>
  );
}
