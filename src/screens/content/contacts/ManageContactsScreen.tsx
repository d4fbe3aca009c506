import { useState } from 'react';
import { Card } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { IconText } from '../../../components/IconText';
import { IconTile } from '../../../components/IconTile';
import { SummaryRow } from '../../../components/SummaryRow';
import {
  needsConfirmation,
  type EmergencyContact,
} from '../../../domain/contacts/emergencyContact';
import { useNow } from '../../../hooks/useNow';
import { joinDetails } from '../../../i18n/formatter';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { CONTACT_APPEARANCES } from '../../common/ContactRow';
import { RecordListScreen } from '../../editors/RecordListScreen';
import { describeConfirmation } from './describeConfirmation';

export function ManageContactsScreen({
  navigation,
}: ScreenProps<'ManageContacts'>) {
  const formatter = useFormatter();
  const { t, formatArea, formatName, formatPhone } = formatter;
  const now = useNow();
  const [isOverdueOnly, setIsOverdueOnly] = useState(false);

  function renderContact(contact: EmergencyContact) {
    const isOverdue = needsConfirmation(contact, now);
    return (
      <Card>
        <SummaryRow
          leading={<IconTile {...CONTACT_APPEARANCES[contact.type]} />}
          title={formatName(contact)}
          subtitle={joinDetails(
            formatPhone(contact.phone),
            formatArea(contact.area),
          )}
          hasChevron
          onPress={() =>
            navigation.navigate('ContactEditor', { recordId: contact.id })
          }
        >
          <IconText
            icon={isOverdue ? 'alert-circle' : 'checkmark-circle'}
            text={describeConfirmation(contact, formatter)}
            variant="caption"
            color={isOverdue ? 'link' : 'success'}
          />
        </SummaryRow>
      </Card>
    );
  }

  return (
    <RecordListScreen
      collection="emergencyContacts"
      title={t('content.contacts.title')}
      icon="call"
      addAction={{
        label: t('content.contacts.add'),
        onPress: () => navigation.navigate('ContactEditor'),
      }}
      toolbar={
        <ChipRow>
          <Chip
            label={t('common.all')}
            isSelected={!isOverdueOnly}
            onPress={() => setIsOverdueOnly(false)}
          />
          <Chip
            label={t('content.contacts.needsConfirmation')}
            isSelected={isOverdueOnly}
            onPress={() => setIsOverdueOnly(true)}
          />
        </ChipRow>
      }
      empty={
        isOverdueOnly ? (
          <EmptyState
            icon="checkmark-done"
            tone="green"
            title={t('content.contacts.allConfirmed')}
            message={t('content.contacts.allConfirmedHint')}
          />
        ) : undefined
      }
      selectRecords={contacts =>
        contacts
          .filter(contact => !isOverdueOnly || needsConfirmation(contact, now))
          .sort((a, b) => (a.confirmedAt ?? 0) - (b.confirmedAt ?? 0))
      }
      getNames={contact => [contact.name, contact.nameEn, contact.phone]}
      renderRecord={renderContact}
    />
  );
}
