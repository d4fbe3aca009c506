import { useMemo } from 'react';
import { district } from '../../config/district';
import { LINKED_CATEGORY_IDS } from '../../domain/categories/categoryTree';
import type {
  ContactType,
  EmergencyContact,
} from '../../domain/contacts/emergencyContact';
import { splitNearestResponders } from '../../domain/contacts/nearestContacts';
import { sortByLocation } from '../../domain/geo/ranking';
import type { ListingSummary } from '../../domain/listingIndex/summary';
import { useListingIndex, useReferenceData } from '../../hooks/useDirectory';
import { useOrdering } from '../../hooks/useLocation';

type Heading =
  'nearestFirst' | 'byArea' | 'moreContacts' | 'forHire' | 'helplines';

export type EmergencyRow =
  | { type: 'heading'; id: Heading }
  | { type: 'shareLocation'; id: 'shareLocation' }
  | { type: 'contact'; id: string; contact: EmergencyContact }
  | {
      type: 'helpline';
      id: string;
      helpline: (typeof district.helplines)[number];
    }
  | { type: 'listing'; id: string; summary: ListingSummary };

function createSection(heading: Heading, rows: EmergencyRow[]): EmergencyRow[] {
  return rows.length > 0 ? [{ type: 'heading', id: heading }, ...rows] : [];
}

function createContactRow(contact: EmergencyContact): EmergencyRow {
  return { type: 'contact', id: contact.id, contact };
}

/** Returns the rows of Emergency for one contact type, or for all when it is null. */
export function useEmergencyRows(
  contactType: ContactType | null,
): EmergencyRow[] {
  const allContacts = useReferenceData('emergencyContacts').data;
  const summaries = useListingIndex().data;
  const ordering = useOrdering();

  return useMemo(() => {
    const hasSelectedType = ({ type }: { type: ContactType }) =>
      contactType === null || type === contactType;
    const isByDistance = 'position' in ordering;
    const contacts = sortByLocation(
      allContacts?.filter(hasSelectedType) ?? [],
      ordering,
    );
    const { nearestContacts, otherContacts } =
      isByDistance && contactType === null
        ? splitNearestResponders(contacts)
        : { nearestContacts: contacts, otherContacts: [] };
    const ambulances =
      contactType === 'ambulance'
        ? summaries?.filter(
            ({ categoryId }) => categoryId === LINKED_CATEGORY_IDS.ambulances,
          )
        : [];

    return [
      ...createSection(
        isByDistance ? 'nearestFirst' : 'byArea',
        nearestContacts.map(createContactRow),
      ),
      ...createSection(
        'forHire',
        sortByLocation(ambulances ?? [], ordering).map(summary => ({
          type: 'listing',
          id: summary.id,
          summary,
        })),
      ),
      { type: 'shareLocation', id: 'shareLocation' },
      ...createSection('moreContacts', otherContacts.map(createContactRow)),
      ...createSection(
        'helplines',
        district.helplines.filter(hasSelectedType).map(helpline => ({
          type: 'helpline',
          id: helpline.phone,
          helpline,
        })),
      ),
    ];
  }, [allContacts, summaries, contactType, ordering]);
}
