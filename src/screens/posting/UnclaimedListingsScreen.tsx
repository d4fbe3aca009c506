import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import {
  hasContent,
  type StoredListing,
} from '../../domain/posting/storedListing';
import { usePagedSubscription } from '../../hooks/usePagedSubscription';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { subscribeToListingsByOwner } from '../../services/posting';
import { OfflineBanner } from '../common/OfflineBanner';
import {
  PagedCardList,
  type PagedCardListProps,
} from '../common/PagedCardList';
import { ModeratorGate } from '../editors/ModeratorGate';
import { SearchToolbar } from '../editors/SearchToolbar';
import { UnclaimedListingCard } from './UnclaimedListingCard';
import { MAX_RESULT_COUNT, useListingLookup } from './useListingLookup';

const SEARCH_DELAY_MS = 400;

type ListingListProps = Pick<
  PagedCardListProps<StoredListing>,
  'state' | 'header' | 'empty'
>;

function ListingList({ state, ...listProps }: ListingListProps) {
  const { t } = useFormatter();
  return (
    <PagedCardList
      {...listProps}
      state={{ ...state, data: state.data?.filter(hasContent) }}
      errorTitle={t('posting.loadFailed')}
      renderItem={listing => (
        <UnclaimedListingCard key={listing.id} listing={listing} />
      )}
    />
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
          <SearchToolbar
            value={queryText}
            onChange={setQueryText}
            placeholder={t('posting.unclaimed.searchPlaceholder')}
          />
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
