import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';
import { canEditListing } from '../../domain/listings/permissions';
import { useReferenceData } from '../../hooks/useDirectory';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { fetchStoredListing } from '../../services/listings';
import { AccountGate } from '../common/AccountGate';
import { OfflineBanner } from '../common/OfflineBanner';
import { ModeratorGate } from '../editors/ModeratorGate';
import { ListingEditor } from './editor/ListingEditor';

function FallbackScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  const { t } = useFormatter();
  return (
    <Screen
      title={title}
      banner={<OfflineBanner reason={t('posting.offline')} />}
    >
      {children}
    </Screen>
  );
}

interface NewListingProps {
  title: string;
  categoryId?: string;
  isUnclaimed: boolean;
}

/** Waits for the categories and the session, from which the form is prefilled. */
function NewListing({ title, categoryId, isUnclaimed }: NewListingProps) {
  const categories = useReferenceData('categories');
  const { status } = useSession();
  // The session loads again when a guest signs in, which must not unmount the form.
  const [hasSessionLoaded, setHasSessionLoaded] = useState(false);
  if (status !== 'loading' && !hasSessionLoaded) {
    setHasSessionLoaded(true);
  }

  if (!categories.data || !hasSessionLoaded) {
    return (
      <FallbackScreen title={title}>
        <AsyncContent state={categories}>{() => <SkeletonList />}</AsyncContent>
      </FallbackScreen>
    );
  }
  return (
    <ListingEditor
      title={title}
      listing={null}
      categoryId={categoryId}
      isUnclaimed={isUnclaimed}
    />
  );
}

function ExistingListing({ listingId }: { listingId: string }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { clients } = useRuntime();
  const { user } = useSession();
  const listingQuery = useQuery({
    queryKey: ['storedListing', listingId],
    queryFn: () => fetchStoredListing(clients, listingId),
    enabled: user !== null,
    // A cached copy would fill the form with outdated content.
    gcTime: 0,
  });
  const listing = listingQuery.data;
  const title = t('listing.editListing');

  if (listing && canEditListing(listing, user)) {
    return (
      <ListingEditor
        title={title}
        listing={listing}
        isUnclaimed={listing.ownerId === null}
      />
    );
  }
  return (
    <FallbackScreen title={title}>
      <AccountGate icon="storefront" message={t('posting.mine.signedOut')}>
        {() => (
          <AsyncContent state={listingQuery}>
            {() => (
              <EmptyState
                icon={listing ? 'lock-closed' : 'eye-off'}
                tone="neutral"
                title={t(
                  listing ? 'posting.editor.ownerOnly' : 'listing.unavailable',
                )}
                action={{
                  label: t('posting.mine.title'),
                  onPress: () => navigation.popTo('MyListings'),
                }}
              />
            )}
          </AsyncContent>
        )}
      </AccountGate>
    </FallbackScreen>
  );
}

export function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>) {
  const { t } = useFormatter();
  const { listingId, categoryId } = route.params ?? {};
  return listingId ? (
    <ExistingListing key={listingId} listingId={listingId} />
  ) : (
    <NewListing
      title={t('home.post')}
      categoryId={categoryId}
      isUnclaimed={false}
    />
  );
}

export function NewUnclaimedListingScreen() {
  const { t } = useFormatter();
  const title = t('posting.unclaimed.add');
  return (
    <ModeratorGate title={title}>
      <NewListing title={title} isUnclaimed />
    </ModeratorGate>
  );
}
