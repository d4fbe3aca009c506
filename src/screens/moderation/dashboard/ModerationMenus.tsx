import type { IconAppearance } from '../../../components/IconTile';
import { MenuGroup, MenuRow } from '../../../components/Menu';
import { needsConfirmation } from '../../../domain/contacts/emergencyContact';
import type { ReferenceCollection } from '../../../domain/reference/collections';
import { useReferenceData } from '../../../hooks/useDirectory';
import { useNow } from '../../../hooks/useNow';
import { useFormatter } from '../../../i18n/useFormatter';
import type { RootStackParamList } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface CollectionRowProps extends IconAppearance {
  collection: ReferenceCollection;
  route: Extract<keyof RootStackParamList, `Manage${string}`>;
  badgeCount?: number;
}

function CollectionRow({ collection, route, ...rowProps }: CollectionRowProps) {
  const { t, formatNumber } = useFormatter();
  const navigation = useAppNavigation();
  const records = useReferenceData(collection).data;
  return (
    <MenuRow
      {...rowProps}
      label={t(`moderation.collections.${collection}`)}
      value={records && formatNumber(records.length)}
      onPress={() => navigation.navigate(route)}
    />
  );
}

export function DistrictMenu() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const now = useNow();
  const unconfirmedContacts = useReferenceData(
    'emergencyContacts',
  ).data?.filter(contact => needsConfirmation(contact, now));
  return (
    <MenuGroup title={t('moderation.districtInformation')}>
      <CollectionRow
        collection="categories"
        route="ManageCategories"
        icon="grid"
        tone="violet"
      />
      <CollectionRow
        collection="departures"
        route="ManageDepartures"
        icon="boat"
        tone="sky"
      />
      <CollectionRow
        collection="stops"
        route="ManageStops"
        icon="location"
        tone="blue"
      />
      <CollectionRow
        collection="emergencyContacts"
        route="ManageContacts"
        icon="call"
        tone="red"
        badgeCount={unconfirmedContacts?.length}
      />
      <CollectionRow
        collection="places"
        route="ManagePlaces"
        icon="map"
        tone="green"
      />
      <CollectionRow
        collection="events"
        route="ManageEvents"
        icon="calendar"
        tone="pink"
      />
      <CollectionRow
        collection="guides"
        route="ManageGuides"
        icon="book"
        tone="amber"
      />
      <MenuRow
        icon="storefront"
        tone="neutral"
        label={t('moderation.unclaimedListings')}
        onPress={() => navigation.navigate('UnclaimedListings')}
      />
    </MenuGroup>
  );
}

export function DecisionsMenu() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <MenuGroup title={t('moderation.pastDecisions')}>
      <MenuRow
        icon="pause-circle"
        tone="amber"
        label={t('moderation.paused.title')}
        onPress={() => navigation.navigate('PausedListings')}
      />
      <MenuRow
        icon="ban"
        tone="red"
        label={t('moderation.suspended.title')}
        onPress={() => navigation.navigate('SuspendedAccounts')}
      />
      <MenuRow
        icon="time"
        tone="blue"
        label={t('moderation.history.title')}
        onPress={() => navigation.navigate('ModerationHistory')}
      />
    </MenuGroup>
  );
}
