import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { Listing } from '../../domain/listings/listing';
import { getListingPermissions } from '../../domain/listings/permissions';
import { useListing } from '../../hooks/useListing';
import { useSession } from '../../hooks/useSession';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { OfflineBanner } from '../common/OfflineBanner';
import { useSupportAction } from '../common/useSupportAction';
import { ClaimFlow } from './ClaimFlow';

function ClaimOutcome({ listing }: { listing: Listing | null }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const supportAction = useSupportAction();
  const { user } = useSession();

  if (user && listing?.ownerId === user.id) {
    return (
      <EmptyState
        icon="checkmark-circle"
        tone="green"
        title={t('claims.done.title')}
        message={t('claims.done.message', { title: listing.title })}
        action={{
          label: t('posting.mine.title'),
          onPress: () => navigation.replace('MyListings'),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="storefront"
      tone="neutral"
      title={t('claims.unavailable.title')}
      message={t('claims.unavailable.message')}
      action={supportAction}
    />
  );
}

export function ClaimListingScreen({ route }: ScreenProps<'ClaimListing'>) {
  const { t } = useFormatter();
  const { user } = useSession();
  const listingQuery = useListing(route.params.listingId);
  return (
    <Screen
      title={t('listing.claim')}
      background="card"
      banner={<OfflineBanner reason={t('accounts.offline')} />}
    >
      <AsyncContent state={listingQuery}>
        {listing =>
          listing && getListingPermissions(listing, user).canClaim ? (
            <ClaimFlow key={listing.id} listing={listing} />
          ) : (
            <ScrollContent isFullBleed>
              <ClaimOutcome listing={listing} />
            </ScrollContent>
          )
        }
      </AsyncContent>
    </Screen>
  );
}
