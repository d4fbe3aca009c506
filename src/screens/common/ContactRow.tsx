import { Card } from '../../components/Card';
import { IconTile, type IconAppearance } from '../../components/IconTile';
import { SummaryRow } from '../../components/SummaryRow';
import type {
  ContactType,
  EmergencyContact,
} from '../../domain/contacts/emergencyContact';
import { useLocationText } from '../../hooks/useLocation';
import { joinDetails } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { CallButton } from './CallButton';

export const CONTACT_APPEARANCES: Record<ContactType, IconAppearance> = {
  police: { icon: 'shield', tone: 'blue' },
  fire: { icon: 'flame', tone: 'amber' },
  ambulance: { icon: 'mdi:ambulance', tone: 'red' },
  hospital: { icon: 'mdi:hospital-building', tone: 'green' },
  admin: { icon: 'mdi:bank', tone: 'violet' },
  other: { icon: 'mdi:lifebuoy', tone: 'sky' },
};

interface PhoneRowProps {
  contact: Pick<EmergencyContact, 'type' | 'name' | 'nameEn' | 'phone'>;
  locationText?: string;
}

export function PhoneRow({ contact, locationText }: PhoneRowProps) {
  const { formatName, formatPhone } = useFormatter();
  const name = formatName(contact);
  return (
    <Card>
      <SummaryRow
        leading={<IconTile {...CONTACT_APPEARANCES[contact.type]} />}
        title={name}
        subtitle={joinDetails(formatPhone(contact.phone), locationText)}
        trailing={
          <CallButton
            name={name}
            phone={contact.phone}
            tone={contact.type === 'admin' ? 'green' : 'red'}
          />
        }
      />
    </Card>
  );
}

export function ContactRow({ contact }: { contact: EmergencyContact }) {
  return <PhoneRow contact={contact} locationText={useLocationText(contact)} />;
}
