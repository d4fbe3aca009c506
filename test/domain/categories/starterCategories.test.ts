import {
  categorySchema,
  LISTING_KINDS,
} from '../../../src/domain/categories/category';
import { STARTER_CATEGORIES } from '../../../src/domain/categories/starterCategories';

const topLevelIds = STARTER_CATEGORIES.filter(
  ({ parentId }) => parentId === null,
)
  .sort((a, b) => a.sort - b.sort)
  .map(({ id }) => id);

describe('STARTER_CATEGORIES', () => {
  it('passes categorySchema unchanged', () => {
    expect(categorySchema.array().parse(STARTER_CATEGORIES)).toEqual(
      STARTER_CATEGORIES,
    );
  });

  it('has unique ids', () => {
    expect(new Set(STARTER_CATEGORIES.map(({ id }) => id)).size).toBe(
      STARTER_CATEGORIES.length,
    );
  });

  it('has exactly two levels in every branch', () => {
    const parentIds = STARTER_CATEGORIES.flatMap(
      ({ parentId }) => parentId ?? [],
    );

    expect(new Set(parentIds)).toEqual(new Set(topLevelIds));
  });

  it('sorts the seven Home categories first', () => {
    expect(topLevelIds.slice(0, 7)).toEqual([
      'doctor',
      'health',
      'repair',
      'vehicle-rental',
      'property',
      'work',
      'food',
    ]);
  });

  it('covers every listing kind', () => {
    expect(new Set(STARTER_CATEGORIES.map(({ kind }) => kind))).toEqual(
      new Set(LISTING_KINDS),
    );
  });

  it.each([
    ['Bangla', /\p{Script=Bengali}/u],
    ['Latin', /[a-z]/],
  ])('gives every category a synonym in %s script', (_script, pattern) => {
    expect(
      STARTER_CATEGORIES.filter(
        ({ synonyms }) => !pattern.test(synonyms.join()),
      ),
    ).toEqual([]);
  });
});
