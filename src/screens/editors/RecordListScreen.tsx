import { useState, type ReactElement, type ReactNode } from 'react';
import { AsyncContent } from '../../components/AsyncContent';
import { Button, type Action } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import type {
  ReferenceCollection,
  ReferenceRecord,
} from '../../domain/reference/collections';
import { matchNames } from '../../domain/search/matchNames';
import { useReferenceData } from '../../hooks/useDirectory';
import { useFormatter } from '../../i18n/useFormatter';
import { OfflineBanner } from '../common/OfflineBanner';
import { ModeratorGate } from './ModeratorGate';
import { SearchToolbar } from './SearchToolbar';

interface RecordListScreenProps<Name extends ReferenceCollection> {
  collection: Name;
  title: string;
  /** Illustrates the empty state. */
  icon: IconName;
  addAction: Action;
  /** Filters and sorts a copy of the collection. */
  selectRecords(records: ReferenceRecord<Name>[]): ReferenceRecord<Name>[];
  /** Returns the texts that the search field matches. */
  getNames(record: ReferenceRecord<Name>): readonly string[];
  renderRecord(record: ReferenceRecord<Name>): ReactElement;
  /** Chips or tabs below the search field. */
  toolbar?: ReactNode;
  header?: ReactNode;
  /** Replaces the empty state while a filter in `toolbar` is set. */
  empty?: ReactElement;
}

/** The moderators' searchable list of a reference collection. */
export function RecordListScreen<Name extends ReferenceCollection>({
  collection,
  title,
  icon,
  addAction,
  selectRecords,
  getNames,
  renderRecord,
  toolbar,
  header,
  empty,
}: RecordListScreenProps<Name>) {
  const { t } = useFormatter();
  const dataset = useReferenceData(collection);
  const [query, setQuery] = useState('');

  const emptyState = query ? (
    <EmptyState icon="search" tone="neutral" title={t('common.noMatches')} />
  ) : (
    (empty ?? (
      <EmptyState
        icon={icon}
        title={t('moderation.editor.empty')}
        message={t('moderation.editor.emptyHint')}
      />
    ))
  );

  return (
    <ModeratorGate title={title}>
      <Screen
        title={title}
        toolbar={
          <>
            <SearchToolbar value={query} onChange={setQuery} />
            {toolbar}
          </>
        }
        banner={<OfflineBanner cachedAt={dataset.cachedAt} />}
        footer={<Button {...addAction} icon="add" />}
      >
        <AsyncContent state={dataset}>
          {records => (
            <CardList
              items={matchNames(selectRecords([...records]), query, getNames)}
              getKey={record => record.id}
              renderItem={renderRecord}
              header={header}
              empty={emptyState}
              onRefresh={dataset.refetch}
              scrollResetKey={query}
            />
          )}
        </AsyncContent>
      </Screen>
    </ModeratorGate>
  );
}
