import type { ReactNode } from 'react';
import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type {
  ReferenceCollection,
  ReferenceRecord,
} from '../../domain/reference/collections';
import { useReferenceData } from '../../hooks/useDirectory';
import { useFormatter } from '../../i18n/useFormatter';
import { OfflineBanner } from './OfflineBanner';
import { useBrowseAction } from './useBrowseAction';

interface CachedRecordProps<Name extends ReferenceCollection> {
  collection: Name;
  recordId: string;
  /** The title of the loading, error and not-found screens. */
  title: string;
  children(record: ReferenceRecord<Name>, cachedAt: number | null): ReactNode;
}

/** Renders a whole screen for one cached record. */
export function CachedRecord<Name extends ReferenceCollection>({
  collection,
  recordId,
  title,
  children,
}: CachedRecordProps<Name>) {
  const { t } = useFormatter();
  const browseAction = useBrowseAction();
  const dataset = useReferenceData(collection);
  const record = dataset.data?.find(({ id }) => id === recordId);
  if (record) {
    return children(record, dataset.cachedAt);
  }
  return (
    <Screen title={title} banner={<OfflineBanner />}>
      <AsyncContent state={dataset}>
        {() => (
          <EmptyState
            icon="eye-off"
            title={t('errors.common.notFound')}
            action={browseAction}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
