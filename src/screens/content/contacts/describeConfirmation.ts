import type { EmergencyContact } from '../../../domain/contacts/emergencyContact';
import { getDhakaDate } from '../../../domain/time/dhakaTime';
import type { Formatter } from '../../../i18n/formatter';

export function describeConfirmation(
  { confirmedAt }: EmergencyContact,
  { t, formatDate }: Formatter,
): string {
  return confirmedAt === null
    ? t('content.contacts.neverConfirmed')
    : t('content.contacts.confirmedOn', {
        date: formatDate(getDhakaDate(confirmedAt)),
      });
}
