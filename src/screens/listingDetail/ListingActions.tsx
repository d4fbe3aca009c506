import { ActionRow, type IconAction } from '../../components/ActionRow';
import { district } from '../../config/district';
import { hasCoordinates } from '../../domain/geo/coordinates';
import { getMapUrl } from '../../domain/geo/regions';
import type { ListingSummary } from '../../domain/listingIndex/summary';
import type { Listing } from '../../domain/listings/listing';
import type { ListingPermissions } from '../../domain/listings/permissions';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export interface ListingProps {
  summary: ListingSummary;
  /** Undefined while the full document is loading or cannot be loaded. */
  listing: Listing | undefined;
  permissions: ListingPermissions | undefined;
}

export function ListingActions({
  summary,
  listing,
  permissions,
}: ListingProps) {
  const { t, formatArea, formatName } = useFormatter();
  const { callPhone, openDirections, shareText } = useExternalActions();
  const navigation = useAppNavigation();
  const pin = hasCoordinates(summary)
    ? { lat: summary.lat, lng: summary.lng }
    : null;
  const address = [
    listing?.address,
    formatArea(summary.area),
    formatName(district),
  ]
    .filter(Boolean)
    .join(', ');
  const hasDestination =
    !!pin || !!listing?.address || summary.attrs.jobType !== 'online';
  // The phone keeps its ASCII digits, so that messaging apps make it a link.
  const sharedLines = [
    summary.title,
    summary.phone,
    address,
    pin && getMapUrl(pin),
  ];

  const actions: (IconAction | false)[] = [
    {
      icon: 'call',
      label: t('common.call.action'),
      onPress: () => callPhone(summary.phone),
    },
    hasDestination && {
      icon: 'navigate',
      label: t('common.directions'),
      onPress: () => openDirections(pin ?? address),
    },
    !!permissions?.canMessage && {
      icon: 'chatbubble',
      label: t('listing.message'),
      onPress: () =>
        navigation.navigate('Conversation', { listingId: summary.id }),
    },
    {
      icon: 'share-social',
      label: t('common.share'),
      onPress: () => shareText(sharedLines.filter(Boolean).join('\n')),
    },
  ];
  return <ActionRow actions={actions.filter(action => action !== false)} />;
}
