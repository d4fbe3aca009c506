import { useState } from 'react';
import { CardList } from '../../components/CardList';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { LinkCard } from '../../components/LinkCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonCard } from '../../components/SkeletonList';
import { district } from '../../config/district';
import {
  CONTACT_TYPES,
  type ContactType,
} from '../../domain/contacts/emergencyContact';
import { useReferenceData } from '../../hooks/useDirectory';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  CONTACT_APPEARANCES,
  ContactRow,
  PhoneRow,
} from '../common/ContactRow';
import { ListingRow } from '../common/ListingRow';
import { LocationPrompt } from '../common/LocationPrompt';
import { LastUpdated, OfflineBanner } from '../common/OfflineBanner';
import { EmergencyCallCard } from './EmergencyCallCard';
import { ShareLocationButton } from './ShareLocationButton';
import { useEmergencyRows, type EmergencyRow } from './useEmergencyRows';

export function EmergencyScreen() {
  const { t, formatDigits } = useFormatter();
  const { data, error, cachedAt, refetch } =
    useReferenceData('emergencyContacts');
  const [contactType, setContactType] = useState<ContactType | null>(null);
  const navigation = useAppNavigation();
  const rows = useEmergencyRows(contactType);
  const hasNumbers = rows.some(row => row.type !== 'shareLocation');

  function renderRow(row: EmergencyRow) {
    switch (row.type) {
      case 'heading':
        return <SectionHeader title={t(`emergency.${row.id}`)} />;
      case 'contact':
        return <ContactRow contact={row.contact} />;
      case 'helpline':
        return <PhoneRow contact={row.helpline} />;
      case 'listing':
        return <ListingRow summary={row.summary} isCompact />;
      case 'shareLocation':
        return <ShareLocationButton />;
    }
  }

  return (
    <Screen
      title={t('emergency.title')}
      banner={<OfflineBanner cachedAt={cachedAt} />}
    >
      <CardList
        items={rows}
        getKey={row => `${row.type}:${row.id}`}
        getItemType={row => row.type}
        renderItem={renderRow}
        header={
          <>
            <EmergencyCallCard />
            <ChipRow isInsideGutters>
              {[null, ...CONTACT_TYPES].map(type => (
                <Chip
                  key={String(type)}
                  label={type ? t(`emergency.types.${type}`) : t('common.all')}
                  isSelected={type === contactType}
                  onPress={() => setContactType(type)}
                />
              ))}
            </ChipRow>
            {contactType === 'admin' && (
              <LinkCard
                icon="map"
                tone="violet"
                title={t('content.administration.byArea')}
                onPress={() => navigation.navigate('Administration')}
              />
            )}
            {!!data?.length && <LocationPrompt />}
            {data && contactType && !hasNumbers && (
              <EmptyState
                {...CONTACT_APPEARANCES[contactType]}
                title={t('emergency.noContacts')}
                message={t('emergency.noContactsHint', {
                  number: formatDigits(district.emergencyNumber),
                })}
              />
            )}
            {!data && !error && <SkeletonCard />}
            {!data && error && (
              <Notice
                icon="cloud-offline-outline"
                message={t('emergency.contactsFailed')}
                action={{ label: t('common.retry'), onPress: refetch }}
              />
            )}
          </>
        }
        footer={<LastUpdated cachedAt={cachedAt} />}
        onRefresh={refetch}
      />
    </Screen>
  );
}
