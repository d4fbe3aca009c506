import { Chip, ChipRow } from '../../components/Chip';
import { MenuChip } from '../../components/MenuChip';
import type { MemberFilter } from '../../domain/matrimony/memberFilter';
import { GENDERS } from '../../domain/matrimony/profile';
import { useFormatter } from '../../i18n/useFormatter';
import { AreaChip } from '../common/AreaChip';
import { AgeRangeChip } from './AgeRangeChip';
import { useProfileOptions } from './useProfileOptions';

export interface MemberFilterProps {
  filter: MemberFilter;
  onFilterChange(filter: MemberFilter): void;
}

export function MemberFilters({ filter, onFilterChange }: MemberFilterProps) {
  const { t } = useFormatter();
  const { religions, educationLevels } = useProfileOptions();
  const updateFilter = (changes: Partial<MemberFilter>) =>
    onFilterChange({ ...filter, ...changes });
  return (
    <ChipRow isInsideGutters>
      {GENDERS.map(gender => (
        <Chip
          key={gender}
          label={t(`matrimony.filters.${gender}`)}
          isSelected={gender === filter.gender}
          onPress={() => updateFilter({ gender })}
        />
      ))}
      <AgeRangeChip
        value={filter.ageRange}
        onChange={ageRange => updateFilter({ ageRange })}
      />
      <MenuChip
        label={t('matrimony.fields.religion')}
        clearLabel={t('common.all')}
        options={religions}
        value={filter.religion}
        onChange={religion => updateFilter({ religion })}
      />
      <AreaChip value={filter.area} onChange={area => updateFilter({ area })} />
      <MenuChip
        label={t('matrimony.fields.education')}
        clearLabel={t('common.all')}
        options={educationLevels}
        value={filter.education}
        onChange={education => updateFilter({ education })}
      />
    </ChipRow>
  );
}
