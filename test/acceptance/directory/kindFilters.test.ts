import { waitFor } from '@testing-library/react-native';
import { createListing, loadStarterCategories } from '../../fixtures/directory';
import { getCallTargets } from '../../support/listQueries';
import { renderApp, type TestApp } from '../../support/renderApp';

let app: TestApp;

beforeEach(() => loadStarterCategories());

describe('property', () => {
  beforeEach(async () => {
    const categoryId = 'property';
    await createListing({
      categoryId,
      title: 'Small Flat',
      priceBDT: 6000,
      attrs: { offerType: 'rent', bedroomCount: 1 },
    });
    await createListing({
      categoryId,
      title: 'Large Flat',
      priceBDT: 15_000,
      attrs: { offerType: 'rent', bedroomCount: 3 },
    });
    await createListing({
      categoryId,
      title: 'Roadside Plot',
      priceBDT: 1_250_000,
      attrs: { offerType: 'sale', propertyType: 'land' },
    });
    app = await renderApp({ link: 'categories/property' });
  });

  it.each([
    ['Sale or rent', 'For sale', ['Roadside Plot']],
    ['Bedrooms', '2+ bedrooms', ['Large Flat']],
    [
      'Sort',
      'Highest price first',
      ['Roadside Plot', 'Large Flat', 'Small Flat'],
    ],
  ])('applies %s: %s', async (chipLabel, optionLabel, expectedTitles) => {
    await app.press(chipLabel);
    await app.press(optionLabel, 'radio');

    await waitFor(() => expect(getCallTargets(app)).toEqual(expectedTitles));
  });

  it('filters by a price range typed in Bangla digits', async () => {
    await app.press('Price');
    await app.fill('Lowest price', '১০,০০০');
    await app.fill('Highest price', '২০০০০');
    await app.press('Show results');

    await waitFor(() => expect(getCallTargets(app)).toEqual(['Large Flat']));
  });

  it('rejects a highest price below the lowest', async () => {
    await app.press('Price');
    await app.fill('Lowest price', '500');
    await app.fill('Highest price', '100');
    await app.press('Show results');

    expect(
      await app.findByText('The highest price cannot be below the lowest.'),
    ).toBeOnTheScreen();
  });
});

describe('jobs', () => {
  beforeEach(async () => {
    await createListing({
      categoryId: 'work',
      title: 'Shop Assistant',
      attrs: { jobType: 'fullTime', deadline: '2020-01-01' },
    });
    await createListing({
      categoryId: 'work',
      title: 'Data Entry',
      attrs: { jobType: 'online' },
    });
    app = await renderApp({ link: 'categories/work' });
  });

  it('filters by job type', async () => {
    await app.press('Job type');
    await app.press('Online', 'radio');

    await waitFor(() => expect(getCallTargets(app)).toEqual(['Data Entry']));
  });

  it('marks a job past its deadline as closed and lists it last', async () => {
    await app.findByText('Applications closed');

    expect(getCallTargets(app)).toEqual(['Data Entry', 'Shop Assistant']);
  });
});
