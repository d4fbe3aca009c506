import { useState } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { listBloodRequestsContract } from '../../domain/blood/contracts';
import { usePagedCallable } from '../../hooks/usePagedCallable';
import { useSession } from '../../hooks/useSession';
import { useFormatter } from '../../i18n/useFormatter';
import { PagedCardList } from '../common/PagedCardList';
import { RequestCard } from './RequestCard';
import { useOpenRequests } from './useOpenRequests';

const SCOPES = ['open', 'own'] as const;

export function RequestsTab() {
  const { t } = useFormatter();
  const { user } = useSession();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('open');
  const openRequests = useOpenRequests();
  const ownRequests = usePagedCallable(
    listBloodRequestsContract,
    scope === 'own' ? { scope } : null,
  );

  return (
    <PagedCardList
      state={scope === 'open' ? openRequests : ownRequests}
      header={
        user && (
          <ChipRow isInsideGutters>
            {SCOPES.map(value => (
              <Chip
                key={value}
                label={t(`blood.scopes.${value}.label`)}
                isSelected={value === scope}
                onPress={() => setScope(value)}
              />
            ))}
          </ChipRow>
        )
      }
      renderItem={request => <RequestCard request={request} />}
      empty={
        <EmptyState
          icon="water"
          tone="red"
          title={t(`blood.scopes.${scope}.empty`)}
          message={t('blood.search.emptyHint')}
        />
      }
    />
  );
}
