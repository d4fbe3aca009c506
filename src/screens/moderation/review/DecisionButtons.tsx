import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { ErrorNotice } from '../../../components/Notice';
import type { Listing } from '../../../domain/listings/listing';
import type { ReviewedState } from '../../../domain/moderation/contracts';
import {
  getAvailableDecisions,
  type ListingDecision,
} from '../../../domain/moderation/decisions';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useFormatter } from '../../../i18n/useFormatter';
import { ReasonSheet } from '../../common/ReasonSheet';
import { useListingDecision } from './useListingDecision';

type ReasonedDecision = 'rejectListing' | 'pauseListing';

function needsReason(decision: ListingDecision): decision is ReasonedDecision {
  return decision === 'rejectListing' || decision === 'pauseListing';
}

interface DecisionButtonsProps {
  listingId: string;
  listing: Listing | null;
  /** The open reports that are on screen. */
  reportIds: string[];
  isCompact?: boolean;
  onDecided?(): void;
}

/** The decisions that apply to the version of a listing that is on screen. */
export function DecisionButtons({
  listingId,
  listing,
  reportIds,
  isCompact,
  onDecided,
}: DecisionButtonsProps) {
  const { t } = useFormatter();
  const isOnline = useIsOnline();
  const mutation = useListingDecision();
  const [sheetDecision, setSheetDecision] = useState<ReasonedDecision | null>(
    null,
  );
  const runningDecision = mutation.isPending && mutation.variables.decision;
  const reviewed: ReviewedState = {
    listingId,
    reportIds,
    version: listing?.updatedAt ?? null,
  };
  const callbacks = { onSuccess: () => onDecided?.() };

  function startDecision(decision: ListingDecision) {
    if (needsReason(decision)) {
      setSheetDecision(decision);
    } else {
      mutation.mutate({ ...reviewed, decision }, callbacks);
    }
  }

  function getLabel(decision: ListingDecision): string {
    return decision === 'pauseListing' && listing?.status === 'paused'
      ? t('moderation.decisions.keepPaused')
      : t(`moderation.decisions.${decision}.action`);
  }

  return (
    <Column gap="sm">
      {!sheetDecision && <ErrorNotice error={mutation.error} />}
      <Row align="stretch">
        {getAvailableDecisions(listing, reportIds.length > 0).map(decision => (
          <Button
            key={decision}
            label={getLabel(decision)}
            variant={needsReason(decision) ? 'secondary' : 'primary'}
            isCompact={isCompact}
            fill
            isLoading={decision === runningDecision}
            isDisabled={!isOnline || mutation.isPending}
            onPress={() => startDecision(decision)}
          />
        ))}
      </Row>
      {sheetDecision && (
        <ReasonSheet
          {...t(`moderation.decisions.${sheetDecision}.sheet`, {
            returnObjects: true,
          })}
          onSubmit={reason =>
            mutation.mutateAsync(
              { ...reviewed, decision: sheetDecision, reason },
              callbacks,
            )
          }
          onClose={() => setSheetDecision(null)}
        />
      )}
    </Column>
  );
}
