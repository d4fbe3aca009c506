import { useState } from 'react';
import { AsyncContent } from '../../components/AsyncContent';
import { CardList } from '../../components/CardList';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { matchNames } from '../../domain/search/matchNames';
import { useListingIndex } from '../../hooks/useDirectory';
import { ListingRow } from '../common/ListingRow';
import { OfflineBanner } from '../common/OfflineBanner';

export function SearchScreen() {
  const listingIndex = useListingIndex();
  const [query, setQuery] = useState('');
  return (
    <Screen
      headerContent={
        <SearchInput value={query} onChange={setQuery} autoFocus />
      }
      banner={<OfflineBanner cachedAt={listingIndex.cachedAt} />}
    >
      <AsyncContent state={listingIndex}>
        {summaries => (
          <CardList
            items={matchNames(summaries, query, summary => [summary.title])}
            getKey={summary => summary.id}
            renderItem={summary => <ListingRow summary={summary} isCompact />}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
