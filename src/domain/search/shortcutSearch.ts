import { district } from '../../config/district';
import type { Category } from '../categories/category';
import type {
  ContactType,
  EmergencyContact,
} from '../contacts/emergencyContact';
import { getArea, type AreaId } from '../geo/areas';
import type { Place } from '../places/place';
import type { NamedRecord } from '../text/language';
import { getCategoryNames, getRecordNames } from './facets';
import {
  FEATURE_IDS,
  FEATURE_KEYWORDS,
  type FeatureId,
} from './featureKeywords';
import { createNameIndex, type NameIndex } from './nameIndex';
import type { Query } from './query';
import { SCORES } from './scores';

/** Of each kind, so that the listings stay near the top. */
const MAX_SHORTCUT_COUNT = 3;
const MAX_CATEGORY_COUNT = 2;
const MIN_RELEVANCE = SCORES.phonetic - SCORES.prefixPenalty;

/** Tokenising drops the sign that makes `O+` a blood group. */
const BLOOD_GROUP_PATTERN = /^(a|b|ab|o) ?[+-](ve)?$/i;

const CONTACT_KEYWORDS: Record<ContactType, string> = {
  police: 'police পুলিশ',
  fire: 'fire service ফায়ার সার্ভিস আগুন দমকল',
  ambulance: 'ambulance অ্যাম্বুলেন্স',
  hospital: 'hospital',
  admin: '',
  other: '',
};

export interface ShortcutSources {
  categories: readonly Category[];
  /** Equally good matches keep this order. */
  contacts: readonly EmergencyContact[];
  places: readonly Place[];
}

function getFullName(record: NamedRecord & { area?: AreaId | null }): string {
  const areaName = record.area ? getArea(record.area).name : '';
  return [...getRecordNames(record), areaName].join(' ');
}

function getContactNames(
  contact: NamedRecord & Pick<EmergencyContact, 'type' | 'phone'>,
): string[] {
  return [
    `${getFullName(contact)} ${CONTACT_KEYWORDS[contact.type]}`,
    contact.phone,
  ];
}

function findByName<Item>(index: NameIndex<Item>, query: Query): Item[] {
  return index.findItems(query, MIN_RELEVANCE).slice(0, MAX_SHORTCUT_COUNT);
}

/** Prefers the items that the query mentions, as "dhaka launch" mentions launches. */
function findByKeyword<Item>(index: NameIndex<Item>, query: Query): Item[] {
  const mentionedItems = index.findMentions(query).map(({ item }) => item);
  return mentionedItems.length > 0
    ? [...new Set(mentionedItems)].slice(0, MAX_SHORTCUT_COUNT)
    : index.findItems(query, SCORES.close).slice(0, MAX_SHORTCUT_COUNT);
}

function hasDistinctName(category: Category, index: number, all: Category[]) {
  return all.findIndex(({ name }) => name === category.name) === index;
}

/** Searches everything that is not a listing. */
export function createShortcutSearch(sources: ShortcutSources) {
  const features = createNameIndex(FEATURE_IDS, id => FEATURE_KEYWORDS[id]);
  const categories = createNameIndex(sources.categories, getCategoryNames);
  const contacts = createNameIndex(sources.contacts, getContactNames);
  const helplines = createNameIndex(district.helplines, getContactNames);
  const places = createNameIndex(sources.places, place => [getFullName(place)]);

  const findFeatureIds = (query: Query): FeatureId[] =>
    BLOOD_GROUP_PATTERN.test(query.text)
      ? ['blood']
      : findByKeyword(features, query);

  return (query: Query) => ({
    featureIds: findFeatureIds(query),
    categories: findByKeyword(categories, query)
      .filter(hasDistinctName)
      .slice(0, MAX_CATEGORY_COUNT),
    contacts: findByName(contacts, query),
    helplines: findByName(helplines, query),
    places: findByName(places, query),
  });
}

export type Shortcuts = ReturnType<ReturnType<typeof createShortcutSearch>>;
