import {
  categoryFormSchema,
  createBlankCategory,
} from '../../../src/domain/moderation/categoryForm';
import { reasonFormSchema } from '../../../src/domain/moderation/reason';

describe('reasonFormSchema', () => {
  it.each([
    ['Fraud', '', 'Fraud'],
    ['', ' Asked for a fee ', 'Asked for a fee'],
    ['Fraud', 'Asked for a fee', 'Fraud: Asked for a fee'],
  ])('joins preset %j and details %j as %j', (preset, details, reason) => {
    expect(reasonFormSchema.parse({ preset, details })).toEqual({ reason });
  });

  it('rejects blank details without a preset', () => {
    expect(
      reasonFormSchema.safeParse({ preset: '', details: '  ' }).success,
    ).toBe(false);
  });
});

describe('categoryFormSchema', () => {
  const values = {
    ...createBlankCategory('plumber', []),
    name: 'Plumber',
    synonyms: '',
  };

  it('splits synonyms at commas and line breaks', () => {
    const { synonyms } = categoryFormSchema.parse({
      ...values,
      synonyms: 'কল মিস্ত্রি, pipe\nmistri, ',
    });

    expect(synonyms).toEqual(['কল মিস্ত্রি', 'pipe', 'mistri']);
  });

  it('reports a one-character synonym on the synonyms field', () => {
    const { error } = categoryFormSchema.safeParse({
      ...values,
      synonyms: 'pipe, x',
    });

    expect(error?.issues.map(issue => issue.path)).toEqual([['synonyms']]);
  });

  it('accepts sort in Bangla digits', () => {
    expect(categoryFormSchema.parse({ ...values, sort: '২৫' }).sort).toBe(25);
  });
});
