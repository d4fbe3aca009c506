import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { AsyncContent, type AsyncState } from '../../components/AsyncContent';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { spacing } from '../../config/theme';
import {
  hasContent,
  type StoredListing,
} from '../../domain/posting/storedListing';
import { usePagedSubscription } from '../../hooks/usePagedSubscription';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { subscribeToListingsByOwner } from '../../services/posting';
import { OfflineBanner } from '../common/OfflineBanner';
import { ModeratorGate } from '../editors/ModeratorGate';
import { UnclaimedListingCard } from './UnclaimedListingCard';
import { useListingAction } from './useListingAction';
import { MAX_RESULT_COUNT, useListingLookup } from './useListingLookup';

const SEARCH_DELAY_MS = 400;

interface ListingListProps {
  state: AsyncState<StoredListing[]>;
  header?: ReactNode;
  empty: ReactElement;
  onEndReached?(): void;
  isLoadingMore?: boolean;
}

function ListingList({ state, ...listProps }: ListingListProps) {
  const { t } = useFormatter();
  const getButtonProps = useListingAction();
  return (
    <AsyncContent state={state} errorTitle={t('posting.loadFailed')}>
      {listings => (
        <CardList
          {...listProps}
          items={listings.filter(hasContent)}
          getKey={listing => listing.id}
          renderItem={listing => (
            <UnclaimedListingCard
              listing={listing}
              getButtonProps={getButtonProps}
            />
          )}
          onRefresh={state.refetch}
        />
      )}
    </AsyncContent>
  );
}

function NewestListings() {
  const { t } = useFormatter();
  const listings = usePagedSubscription(subscribeToListingsByOwner, {
    ownerId: null,
  });
  return (
    <ListingList
      state={listings}
      empty={
        <EmptyState
          icon="storefront"
          title={t('posting.unclaimed.empty')}
          message={t('posting.unclaimed.emptyHint')}
        />
      }
      onEndReached={listings.loadMore}
      isLoadingMore={listings.isLoadingMore}
    />
  );
}

function MatchingListings({ query }: { query: string }) {
  const { t } = useFormatter();
  const listings = useListingLookup(query);
  return (
    <ListingList
      state={listings}
      header={
        listings.matchCount > MAX_RESULT_COUNT && (
          <Notice
            message={t('posting.unclaimed.tooManyMatches', {
              shown: MAX_RESULT_COUNT,
              total: listings.matchCount,
            })}
          />
        )
      }
      empty={
        <EmptyState
          icon="search"
          tone="neutral"
          title={t('common.noMatches')}
        />
      }
    />
  );
}

export function UnclaimedListingsScreen({
  navigation,
}: ScreenProps<'UnclaimedListings'>) {
  const { t } = useFormatter();
  const [queryText, setQueryText] = useState('');
  const [query] = useDebounce(queryText.trim(), SEARCH_DELAY_MS);
  const title = t('posting.unclaimed.title');
  return (
    <ModeratorGate title={title}>
      <Screen
        title={title}
        toolbar={
          <View style={styles.search}>
            <SearchInput
              value={queryText}
              onChange={setQueryText}
              placeholder={t('posting.unclaimed.searchPlaceholder')}
            />
          </View>
        }
        banner={<OfflineBanner reason={t('posting.offline')} />}
        footer={
          <Button
            label={t('posting.unclaimed.add')}
            icon="add"
            onPress={() => navigation.navigate('NewUnclaimedListing')}
          />
        }
      >
        {query ? <MatchingListings query={query} /> : <NewestListings />}
      </Screen>
    </ModeratorGate>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
