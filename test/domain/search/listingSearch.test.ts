import fc from 'fast-check';
import { getSampleListings } from '../../../dev/sample/directory/listings';
import { STARTER_CATEGORIES } from '../../../src/domain/categories/starterCategories';
import { getArea } from '../../../src/domain/geo/areas';
import type { ListingPredicate } from '../../../src/domain/listingIndex/filters';
import { createListingSearch } from '../../../src/domain/search/listingSearch';
import { parseQuery } from '../../../src/domain/search/query';
import { buildSummary, type SummaryOverrides } from '../../support/summaries';

type ListingInput = string | SummaryOverrides;

function createSearch(listings: ListingInput[]) {
  const { findListings } = createListingSearch(
    listings.map(listing =>
      buildSummary(typeof listing === 'string' ? { title: listing } : listing),
    ),
    STARTER_CATEGORIES,
  );
  return (text: string, isIncluded?: ListingPredicate) =>
    findListings(
      parseQuery(text),
      { position: getArea('chandpur-sadar') },
      isIncluded,
    );
}

function findTitles(text: string, listings: ListingInput[]): string[] {
  return createSearch(listings)(text).summaries.map(({ title }) => title);
}

describe('matching', () => {
  it.each([
    ['romanised Bangla', 'mayer doa', 'মায়ের দোয়া বিরিয়ানি'],
    ['Bangla against a Latin title', 'মায়ের দোয়া', 'Mayer Doya Transport'],
    ['English written in Bangla', 'city computer', 'সিটি কম্পিউটার'],
    ['a romanisation variant', 'bhai bhai vandar', 'Vai Vai Bhandar'],
    ['a Bangla spelling variant', 'রূপালী ষ্টোর', 'রুপালি স্টোর'],
    ['a typing error', 'bismilah enterprse', 'Bismillah Enterprise'],
    ['upper case and accents', 'CAFE', 'Café Meghna'],
    ['ASCII digits against Bangla digits', '71', 'বিজয় ৭১'],
    ['Bangla digits against ASCII digits', '৭১', 'Bijoy 71'],
    ['a prefix in the same script', 'megh', 'Meghna Traders'],
    ['a prefix in the other script', 'megh', 'মেঘনা ট্রেডার্স'],
    ['an inflected query', 'ইলিশের', 'ইলিশ ঘর'],
    ['an inflected romanised query', 'ilisher', 'ইলিশ ঘর'],
    ['an inflected title', 'ilish', 'ইলিশের হাট'],
    ['words in another order', 'traders meghna', 'মেঘনা ট্রেডার্স'],
    ['two words against a compound', 'kali bari', 'কালীবাড়ি'],
    ['a compound against two words', 'puranbazar', 'পুরান বাজার'],
    ['a translated word', 'north para school', 'উত্তর পাড়া বিদ্যালয়'],
    ['an abbreviation', 'dr nusrat', 'ডা. নুসরাত জাহান'],
    ['an acronym against letter names', 'cng', 'সিএনজি'],
    ['letter names against initials', 'এম কে', 'M. K. Traders'],
    ['a zero-width joiner', 'র\u200d্যাব', 'র্যাব ক্যাম্প'],
    ['a function word in a title', 'amader', 'আমাদের দোকান'],
    ['a query with stop words', 'meghna near me', 'Meghna Traders'],
  ])('matches %s', (_case, text, title) => {
    expect(createSearch([title, 'Unrelated Name'])(text)).toMatchObject({
      summaries: [{ title }],
      isPartial: false,
    });
  });

  it.each(['বা\u09dcি', 'আষা\u09dd', 'ন\u09dfন'])(
    'matches the precomposed and decomposed forms of %s in both directions',
    precomposed => {
      const decomposed = precomposed.normalize('NFD');

      expect(findTitles(precomposed, [decomposed])).toEqual([decomposed]);
      expect(findTitles(decomposed, [precomposed])).toEqual([precomposed]);
    },
  );

  it.each(['Janata Photo Station', 'মায়ের দোয়া ফার্মেসি'])(
    'keeps "%s" in the results after every keystroke of its title',
    title => {
      const prefixes = [...title].map((_letter, index) =>
        title.slice(0, index + 1),
      );

      expect(
        prefixes.filter(prefix => findTitles(prefix, [title]).length === 0),
      ).toEqual([]);
    },
  );

  it('matches a description in the other script', () => {
    const listing = { title: 'জীবন সেবা', description: 'গাড়িতে অক্সিজেন থাকে।' };

    expect(findTitles('oxygen', [listing])).toEqual(['জীবন সেবা']);
  });

  it.each(['01000000042', '+৮৮০ ১০০০-০০০০৪২'])('matches the phone %s', text => {
    expect(
      findTitles(text, [{ title: 'Shapla', phone: '01000000042' }, 'Arogya']),
    ).toEqual(['Shapla']);
  });
});

it('finds a listing after the indexing steps have run', () => {
  const summaries = [buildSummary({ title: 'মেঘনা ট্রেডার্স' })];
  const { findListings, indexingSteps } = createListingSearch(summaries, []);

  indexingSteps.forEach(runStep => runStep());

  expect(findListings(parseQuery('meghna'), { areaIds: [] }).summaries).toEqual(
    summaries,
  );
});

describe('categories and areas', () => {
  const listings: SummaryOverrides[] = [
    { title: 'Nusrat Jahan', categoryId: 'child-doctor' },
    { title: 'Rubel Mia', categoryId: 'plumber' },
    { title: 'Shapla', categoryId: 'pharmacy' },
    { title: 'Arogya', categoryId: 'pharmacy', area: 'hajiganj' },
    { title: 'Baluchar', categoryId: 'restaurant', area: 'hajiganj' },
    { title: 'Musafir', categoryId: 'hotel' },
    { title: 'Tin Nodi', categoryId: 'hospital' },
  ];

  it.each([
    ['doctor', 'Nusrat Jahan'],
    ['daktar', 'Nusrat Jahan'],
    ['ডাক্তার', 'Nusrat Jahan'],
    ['ডাক্তারের', 'Nusrat Jahan'],
    ['shishu daktar', 'Nusrat Jahan'],
    ['mistri', 'Rubel Mia'],
    ['shapla pharmacy', 'Shapla'],
    ['hajiganj pharmacy', 'Arogya'],
    ['হাজীগঞ্জের ওষুধের দোকান', 'Arogya'],
    ['hotel', 'Musafir'],
    ['khabar hotel', 'Baluchar'],
    ['hospital', 'Tin Nodi'],
    ['repair', 'Rubel Mia'],
    ['best doctor', 'Nusrat Jahan'],
    ['আমার একজন ভালো ডাক্তার লাগবে', 'Nusrat Jahan'],
    ['ডাক্তারের মোবাইল নাম্বার', 'Nusrat Jahan'],
  ])('returns for "%s" only %s', (text, expectedTitle) => {
    expect(findTitles(text, listings)).toEqual([expectedTitle]);
  });
});

describe('ranking', () => {
  it('ranks an exact match above a nearer phonetic match', () => {
    expect(
      findTitles('meghna', [
        'মেঘনা ট্রেডার্স',
        { title: 'Meghna Traders', area: 'kachua' },
      ]),
    ).toEqual(['Meghna Traders', 'মেঘনা ট্রেডার্স']);
  });

  it('ranks a phonetic match in a title above an exact match in a description', () => {
    expect(
      findTitles('meghna', [
        { title: 'Karim Traders', description: 'Beside the Meghna' },
        'মেঘনা ট্রেডার্স',
      ]),
    ).toEqual(['মেঘনা ট্রেডার্স', 'Karim Traders']);
  });

  it('ranks a title that is the whole query above a longer title', () => {
    expect(findTitles('sonar tori', ['সোনার তরী পরিবহন', 'সোনার তরী'])).toEqual(
      ['সোনার তরী', 'সোনার তরী পরিবহন'],
    );
  });

  it('ranks a phonetic prefix of a title above an exact match in a description', () => {
    expect(
      findTitles('launch', [
        { title: 'Grand Padma', description: 'Beside the launch terminal' },
        'লঞ্চঘাট কাবাব',
      ]),
    ).toEqual(['লঞ্চঘাট কাবাব', 'Grand Padma']);
  });

  it("ranks a category's listings by distance for its name, whatever their titles", () => {
    expect(
      findTitles('pharmacy', [
        { title: 'Life Pharmacy', categoryId: 'pharmacy', area: 'kachua' },
        { title: 'জনসেবা মেডিকেল হল', categoryId: 'pharmacy' },
      ]),
    ).toEqual(['জনসেবা মেডিকেল হল', 'Life Pharmacy']);
  });

  it('ranks a title with an optional word above nearer matches without it', () => {
    expect(
      findTitles('amar pharmacy', [
        { title: 'শাপলা ফার্মেসি', categoryId: 'pharmacy' },
        { title: 'নিউ আমার ফার্মেসি', categoryId: 'pharmacy', area: 'kachua' },
      ]),
    ).toEqual(['নিউ আমার ফার্মেসি', 'শাপলা ফার্মেসি']);
  });

  it('ranks equal matches by distance', () => {
    expect(
      findTitles('karim', [
        { title: 'Karim Motors', area: 'shahrasti' },
        { title: 'Karim Brothers Trading', area: 'chandpur-sadar' },
        { title: 'Karim Traders', area: 'hajiganj' },
      ]),
    ).toEqual(['Karim Brothers Trading', 'Karim Traders', 'Karim Motors']);
  });
});

describe('partial matches', () => {
  it('returns the closest listing when none has every word', () => {
    expect(
      createSearch(['মায়ের দোয়া পরিবহন'])('mayer doa tailors'),
    ).toMatchObject({
      summaries: [{ title: 'মায়ের দোয়া পরিবহন' }],
      isPartial: true,
    });
  });

  it('returns none when a listing has every word', () => {
    expect(
      findTitles('karim motors', ['Karim Traders', 'Karim Motors']),
    ).toEqual(['Karim Motors']);
  });

  it('requires "mobile" when no word for "number" follows it', () => {
    expect(
      findTitles('karim mobile', ['Karim Traders', 'Karim Mobile']),
    ).toEqual(['Karim Mobile']);
  });

  it('counts the matches that the filter excludes', () => {
    const search = createSearch(['Karim Traders', 'Karim Motors']);

    expect(search('karim', ({ area }) => area === 'kachua')).toMatchObject({
      summaries: [],
      excludedCount: 2,
    });
  });
});

describe('precision', () => {
  it.each([
    ['বাসা', 'বাস কাউন্টার'],
    ['গাড়ি', 'বাড়ি'],
    ['gari', 'বাড়ি'],
    ['গাড়ি ভাড়া', 'বাড়ি ভাড়া'],
    ['2025', 'Batch 2026'],
    ['?!', 'Karim Traders'],
  ])('does not return for "%s" the title %s', (text, title) => {
    expect(findTitles(text, [title])).toEqual([]);
  });

  const searchSamples = createSearch(
    getSampleListings('2027-01-01').map(
      ({ title, description, categoryId }) => ({
        title,
        description,
        categoryId,
      }),
    ),
  );

  it('returns nothing for at least 95% of random strings of 8 to 12 letters', () => {
    const texts = fc.sample(fc.stringMatching(/^[a-z]{8,12}$/), {
      seed: 1,
      numRuns: 500,
      unbiased: true,
    });

    const emptyCount = texts.filter(
      text => searchSamples(text).summaries.length === 0,
    ).length;

    expect(emptyCount / texts.length).toBeGreaterThanOrEqual(0.95);
  });

  it('ranks any title of letters, marks and punctuation first for itself', () => {
    const titles = fc.stringMatching(
      /^[a-zক-হ][a-z0-9\u0980-\u09ff .*(\\[-]{0,40}$/,
    );

    fc.assert(
      fc.property(titles, title => {
        expect(findTitles(title, ['Karim Traders', title])[0]).toBe(title);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
