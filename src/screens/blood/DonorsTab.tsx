import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { searchDonorsContract } from '../../domain/blood/contracts';
import { usePagedCallable } from '../../hooks/usePagedCallable';
import { useFormatter } from '../../i18n/useFormatter';
import { PagedCardList } from '../common/PagedCardList';
import { DonorCard } from './DonorCard';
import { DonorFilters, type DonorFilterProps } from './DonorFilters';
import { useDonorCall } from './useDonorCall';

function CompatibleGroupsHeading() {
  const { t } = useFormatter();
  return (
    <Column>
      <SectionHeader title={t('blood.search.compatible')} />
      <AppText variant="caption" color="textCaption">
        {t('blood.search.compatibleHint')}
      </AppText>
    </Column>
  );
}

export function DonorsTab({ filter, onFilterChange }: DonorFilterProps) {
  const { t } = useFormatter();
  const { callDonor, pendingDonorId } = useDonorCall();
  const { bloodGroup, area } = filter;
  const results = usePagedCallable(
    searchDonorsContract,
    bloodGroup ? { bloodGroup, area } : null,
  );
  const donors = results.data ?? [];
  const exactMatchCount = donors.filter(
    donor => donor.bloodGroup === bloodGroup,
  ).length;
  const firstCompatibleDonor = donors[exactMatchCount];

  function formatMatchCount(): string {
    if (exactMatchCount === 0) {
      return t('blood.search.noExactMatch', { bloodGroup });
    }
    return results.hasMore && !firstCompatibleDonor
      ? t('blood.search.minimumCount', { total: exactMatchCount })
      : t('blood.search.count', { count: exactMatchCount });
  }

  return (
    <PagedCardList
      state={bloodGroup ? results : { ...results, data: [] }}
      header={
        <>
          <DonorFilters filter={filter} onFilterChange={onFilterChange} />
          {donors.length > 0 && (
            <AppText variant="caption" color="textCaption">
              {formatMatchCount()}
            </AppText>
          )}
        </>
      }
      renderItem={donor => (
        <Column gap="md">
          {donor === firstCompatibleDonor && <CompatibleGroupsHeading />}
          <DonorCard
            donor={donor}
            trailing={
              <IconButton
                icon="call"
                appearance="green"
                label={t('common.call.label', { name: donor.name })}
                isLoading={donor.id === pendingDonorId}
                onPress={() => callDonor(donor.id)}
              />
            }
          />
        </Column>
      )}
      empty={
        <EmptyState
          icon="water"
          tone="red"
          title={
            bloodGroup
              ? t('blood.search.noExactMatch', { bloodGroup })
              : t('blood.search.chooseGroup')
          }
          message={t(
            bloodGroup
              ? 'blood.search.emptyHint'
              : 'blood.search.chooseGroupHint',
          )}
        />
      }
    />
  );
}
