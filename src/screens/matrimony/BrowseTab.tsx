import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { browseMembersContract } from '../../domain/matrimony/contracts';
import { EMPTY_FILTER } from '../../domain/matrimony/memberFilter';
import { usePagedCallable } from '../../hooks/usePagedCallable';
import { useFormatter } from '../../i18n/useFormatter';
import { PagedCardList } from '../common/PagedCardList';
import { InterestQuota } from './InterestQuota';
import { MemberCard } from './MemberCard';
import { MemberFilters, type MemberFilterProps } from './MemberFilters';

interface BrowseTabProps extends MemberFilterProps {
  isOwnProfileVisible: boolean;
}

export function BrowseTab({
  filter,
  onFilterChange,
  isOwnProfileVisible,
}: BrowseTabProps) {
  const { t } = useFormatter();
  const members = usePagedCallable(browseMembersContract, filter);
  const { ageRange, religion, area, education } = filter;
  const isFiltered = [
    ageRange.min,
    ageRange.max,
    religion,
    area,
    education,
  ].some(value => value !== null);
  const clearAction = {
    label: t('matrimony.filters.clear'),
    onPress: () => onFilterChange({ ...filter, ...EMPTY_FILTER }),
  };

  return (
    <PagedCardList
      state={members}
      header={
        <>
          <MemberFilters filter={filter} onFilterChange={onFilterChange} />
          {isOwnProfileVisible ? (
            <InterestQuota />
          ) : (
            <Notice
              icon="eye-off-outline"
              message={t('matrimony.browse.hidden')}
            />
          )}
        </>
      }
      renderItem={member => <MemberCard member={member} />}
      empty={
        <EmptyState
          icon="heart"
          tone="pink"
          title={t('matrimony.browse.empty')}
          message={t(
            isFiltered
              ? 'matrimony.browse.filteredHint'
              : 'matrimony.browse.emptyHint',
          )}
          action={isFiltered ? clearAction : undefined}
        />
      }
    />
  );
}
