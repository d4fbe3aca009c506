import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { CardList } from '../../components/CardList';
import {
  FloatingButton,
  FloatingButtonSpacer,
} from '../../components/FloatingButton';
import type { ListingSummary } from '../../domain/listingIndex/summary';
import {
  getCategoryAppearance,
  useListingIndex,
  useReferenceData,
} from '../../hooks/useDirectory';
import { useFormatter } from '../../i18n/useFormatter';
import { usePlatformAdapters } from '../../platform/PlatformContext';
import { ClusterMap } from '../common/ClusterMap';
import { ListingRow } from '../common/ListingRow';
import { LocationPrompt } from '../common/LocationPrompt';
import { LastUpdated } from '../common/OfflineBanner';

export type ResultsView = 'list' | 'map';

interface CategoryResultsProps {
  summaries: ListingSummary[];
  view: ResultsView;
  onViewChange(view: ResultsView): void;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactElement;
}

export function CategoryResults({
  summaries,
  view,
  onViewChange,
  header,
  footer,
  empty,
}: CategoryResultsProps) {
  const { t } = useFormatter();
  const { MapView } = usePlatformAdapters();
  const { cachedAt, refetch } = useListingIndex();
  const categories = useReferenceData('categories').data;
  const hasResults = summaries.length > 0;

  if (view === 'map' && hasResults) {
    return (
      <ClusterMap
        items={summaries}
        getLabel={summary => summary.title}
        getAppearance={summary =>
          getCategoryAppearance(
            categories?.find(({ id }) => id === summary.categoryId),
          )
        }
        renderCard={(summary, onOpen) => (
          <ListingRow summary={summary} onOpen={onOpen} />
        )}
        onShowList={() => onViewChange('list')}
      />
    );
  }

  const countKey = summaries.every(summary => summary.kind === 'doctor')
    ? 'category.doctorCount'
    : 'category.resultCount';
  return (
    <>
      <CardList
        items={summaries}
        getKey={summary => summary.id}
        renderItem={summary => <ListingRow summary={summary} />}
        header={
          <>
            {header}
            {hasResults && <LocationPrompt />}
            {hasResults && (
              <AppText variant="caption" color="textCaption">
                {t(countKey, { count: summaries.length })}
              </AppText>
            )}
          </>
        }
        footer={
          hasResults && (
            <>
              {footer}
              <LastUpdated cachedAt={cachedAt} />
              <FloatingButtonSpacer />
            </>
          )
        }
        empty={empty}
        onRefresh={refetch}
      />
      {MapView && hasResults && (
        <FloatingButton
          icon="map"
          label={t('common.map.showMap')}
          onPress={() => onViewChange('map')}
        />
      )}
    </>
  );
}
