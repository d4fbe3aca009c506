import { AsyncContent } from '../../../components/AsyncContent';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { groupAdministrationByArea } from '../../../domain/contacts/administration';
import { useReferenceData } from '../../../hooks/useDirectory';
import { useCurrentAreaId } from '../../../hooks/useLocation';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { PhoneRow } from '../../common/ContactRow';
import { LastUpdated, OfflineBanner } from '../../common/OfflineBanner';

export function AdministrationScreen({
  navigation,
}: ScreenProps<'Administration'>) {
  const { t, formatArea } = useFormatter();
  const dataset = useReferenceData('emergencyContacts');
  const currentAreaId = useCurrentAreaId();
  return (
    <Screen
      title={t('features.administration')}
      banner={<OfflineBanner cachedAt={dataset.cachedAt} />}
    >
      <AsyncContent state={dataset}>
        {allContacts => (
          <CardList
            items={groupAdministrationByArea(allContacts, currentAreaId)}
            getKey={group => String(group.areaId)}
            renderItem={({ areaId, contacts }) => (
              <Column gap="sm">
                <SectionHeader title={formatArea(areaId)} />
                {contacts.map(contact => (
                  <PhoneRow key={contact.id} contact={contact} />
                ))}
              </Column>
            )}
            footer={<LastUpdated cachedAt={dataset.cachedAt} />}
            empty={
              <EmptyState
                icon="mdi:bank"
                title={t('content.administration.empty')}
                message={t('content.administration.emptyHint')}
                action={{
                  label: t('content.administration.helplines'),
                  onPress: () =>
                    navigation.popTo('Tabs', { screen: 'Emergency' }),
                }}
              />
            }
            onRefresh={dataset.refetch}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
