import type { Category } from '../categories/category';
import { getSubtreeIds } from '../categories/categoryTree';
import { AREAS } from '../geo/areas';
import type { NamedRecord } from '../text/language';
import { compareMentions, createNameIndex, type Mention } from './nameIndex';
import type { Query } from './query';

/** Puts a listing's category or area below a close match in its title, and above its description. */
const FACET_WEIGHT = 0.75;

/** Decides between names that match equally: "Hospital" is a category and also its parent. */
const SPECIFICITY = { wordOfName: 0, topLevelName: 1, childName: 2 };

interface FacetLabel {
  id: string;
  names: readonly string[];
  specificity: number;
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
  return [
    {
      id,
      names: [...names, ...synonyms],
      specificity: parentId ? SPECIFICITY.childName : SPECIFICITY.topLevelName,
    },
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
      const ids = candidates
        .filter(mention => compareLabels(mention, best) === 0)
        .flatMap(({ item }) => expandId(item.id));
      const score = Math.round(best.score * FACET_WEIGHT);
      return { field, ids, wordIndex, score };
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
