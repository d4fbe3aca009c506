import type { Category } from '../categories/category';
import { getSubtreeIds } from '../categories/categoryTree';
import { AREAS } from '../geo/areas';
import type { NamedRecord } from '../text/language';
import { compareMentions, createNameIndex, type Mention } from './nameIndex';
import type { Query } from './query';
import { SCORES } from './scores';

/** Puts a synonym or a part of a name below a close match in a title, and above a description. */
const INDIRECT_MATCH_WEIGHT = 0.75;

/** Decides between names that match equally: "Hospital" is a category and also its parent. */
const SPECIFICITY = { wordOfName: 0, topLevelName: 1, childName: 2 };

interface FacetLabel {
  id: string;
  names: readonly string[];
  specificity: number;
  isOwnName?: boolean;
}

/** The categories or areas that one query word names. */
export interface FacetMatch {
  field: 'categoryId' | 'area';
  ids: string[];
  wordIndex: number;
  score: number;
}

export function getRecordNames({ name, nameEn }: NamedRecord): string[] {
  return nameEn ? [name, nameEn] : [name];
}

export function getCategoryNames(category: Category): string[] {
  return [...getRecordNames(category), ...category.synonyms];
}

function createLabels(
  record: NamedRecord & { id: string; parentId?: string | null },
  synonyms: readonly string[],
): FacetLabel[] {
  const { id, parentId } = record;
  const names = getRecordNames(record);
  const specificity = parentId
    ? SPECIFICITY.childName
    : SPECIFICITY.topLevelName;
  return [
    { id, names, specificity, isOwnName: true },
    { id, names: synonyms, specificity },
    {
      id,
      names: names
        .flatMap(name => name.split(/[ -]/))
        .filter(word => !names.includes(word)),
      specificity: SPECIFICITY.wordOfName,
    },
  ];
}

function compareLabels(a: Mention<FacetLabel>, b: Mention<FacetLabel>) {
  return compareMentions(a, b) || b.item.specificity - a.item.specificity;
}

/** Every pharmacy matches "pharmacy" fully, whatever its title, so that the nearest comes first. */
function getFacetScore({ item, score }: Mention<FacetLabel>): number {
  return item.isOwnName && score >= SCORES.phonetic
    ? SCORES.exact
    : Math.round(score * INDIRECT_MATCH_WEIGHT);
}

function createFacet(
  field: FacetMatch['field'],
  labels: FacetLabel[],
  expandId: (id: string) => string[],
) {
  const nameIndex = createNameIndex(labels, label => label.names);
  return (query: Query): FacetMatch[] => {
    const mentions = nameIndex.findMentions(query).sort(compareLabels);
    return query.words.flatMap((_word, wordIndex) => {
      const candidates = mentions.filter(({ wordIndexes }) =>
        wordIndexes.includes(wordIndex),
      );
      const [best] = candidates;
      if (!best) {
        return [];
      }
      const bestMentions = candidates.filter(
        mention => compareLabels(mention, best) === 0,
      );
      return bestMentions.map(mention => ({
        field,
        ids: expandId(mention.item.id),
        wordIndex,
        score: getFacetScore(mention),
      }));
    });
  };
}

/** Finds the query words that name a category or an area, as both do in "hajiganj pharmacy". */
export function createFacetIndex(categories: readonly Category[]) {
  const matchCategories = createFacet(
    'categoryId',
    categories.flatMap(category => createLabels(category, category.synonyms)),
    id => [...getSubtreeIds(categories, id)],
  );
  const matchAreas = createFacet(
    'area',
    AREAS.flatMap(area => createLabels(area, area.aliases)),
    id => [id],
  );
  return {
    findFacets: (query: Query) => [
      ...matchCategories(query),
      ...matchAreas(query),
    ],
  };
}
