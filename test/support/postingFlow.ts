import type { TestApp } from './renderApp';

/** Goes from the editor's photo step to its summary, with an address and the device's position. */
export async function completeLocationStep(app: TestApp): Promise<void> {
  await app.fill('Address', 'Station Road');
  await app.press('Use my location');
  await app.findByText(/^Pin set at/);
  await app.press('Next: check');
  await app.findByText('Check and send');
}

/** Goes from the editor's details step to its summary. */
export async function advanceToSummary(app: TestApp): Promise<void> {
  await app.press('Next: photos');
  await completeLocationStep(app);
}

/** Posts a pharmacy, from Home to My Listings. Needs the starter categories and a user with a phone. */
export async function submitListingThroughScreens(
  app: TestApp,
  { title }: { title: string },
): Promise<void> {
  await app.press(/^Post a listing/);
  await app.findByText('What are you posting?');
  await app.press('Hospitals');
  await app.press('Pharmacy');
  await app.fill('Title', title);
  await advanceToSummary(app);
  await app.press('Submit');
  await app.findByText('Pending');
}
