import { fireEvent, waitFor } from '@testing-library/react-native';
import { addDays, getDhakaDate } from '../../../src/domain/time/dhakaTime';
import { createLanguageFormatter } from '../../../src/i18n/formatter';
import { createDonor, getDonationTime, seedDonors } from '../../fixtures/blood';
import { readRecord, writeRecord } from '../../fixtures/documents';
import { createTestUser } from '../../fixtures/users';
import { getCallTargets } from '../../support/listQueries';
import { renderApp } from '../../support/renderApp';

describe('donor search', () => {
  it('acceptance 7: omits a donor who donated 30 days ago', async () => {
    await seedDonors([
      { name: 'Recent Donor', lastDonatedAt: getDonationTime(30) },
      { name: 'Eligible Donor', lastDonatedAt: getDonationTime(120) },
    ]);
    const app = await renderApp({ link: 'blood' });

    await app.press('B+', 'radio');

    await app.findByText('1 donor can give now');
    expect(getCallTargets(app)).toEqual(['Eligible Donor']);
  });

  it('lets a guest call a donor', async () => {
    await seedDonors([{ name: 'Rakib', phone: '01088800001' }]);
    const app = await renderApp({ link: 'blood' });

    await app.press('B+', 'radio');
    await app.press('Call Rakib');

    await waitFor(() =>
      expect(app.device.dialledPhones).toEqual(['01088800001']),
    );
  });

  it('calls a donor who allows only confirmed callers once the guest has signed in', async () => {
    await seedDonors([
      { name: 'Rakib', phone: '01088800001', allowedCallers: 'confirmed' },
    ]);
    const user = await createTestUser();
    const app = await renderApp({ link: 'blood' });

    await app.press('B+', 'radio');
    await app.press('Call Rakib');
    await app.findByText(/only from people with a confirmed number/);
    await app.press('Sign in');
    await app.press('Use email instead');
    await app.fill('Email', user.email);
    await app.fill('Password', user.password);
    await app.press('Sign in');

    await waitFor(() =>
      expect(app.device.dialledPhones).toEqual(['01088800001']),
    );
  });

  it('loads the next page, with compatible groups under their own heading', async () => {
    await seedDonors([
      ...Array(21).fill({}),
      { name: 'Universal Donor', bloodGroup: 'O-' },
    ]);
    const app = await renderApp({ link: 'blood' });

    await app.press('B+', 'radio');

    expect(
      await app.findByText('Other groups that can give'),
    ).toBeOnTheScreen();
    expect(getCallTargets(app).indexOf('Universal Donor')).toBe(21);
  });

  it('repeats a failed search on retry', async () => {
    await seedDonors([{ name: 'Rakib' }]);
    const app = await renderApp({ link: 'blood' });
    app.setFunctionsReachable(false);
    await app.press('B+', 'radio');
    await app.findByText('Could not load this');

    app.setFunctionsReachable(true);
    await app.press('Try again');

    expect(await app.findByText('Rakib')).toBeOnTheScreen();
  });
});

describe('own donor profile', () => {
  const link = 'blood?tab=profile';

  it('lists a resident who registers as a donor', async () => {
    const user = await createTestUser();
    const app = await renderApp({ link, user });

    await app.press('Become a donor');
    await app.press('O-', 'radio');
    await app.press('Anyone', 'radio');
    await app.press('Save');
    await app.findByText('Shown in search');
    await app.press('Donors', 'tab');
    await app.press('O-', 'radio');

    await waitFor(() => expect(getCallTargets(app)).toEqual([user.name]));
  });

  it('keeps the input while the connection is cut during a save, and saves it on reconnection', async () => {
    const user = await createTestUser();
    const app = await renderApp({ link: 'blood/edit-profile', user });
    await app.press('O-', 'radio');
    await app.press('Anyone', 'radio');

    app.setBackendReachable(false);
    fireEvent.press(app.getByRole('button', { name: 'Save' }));
    // Without the phone's report, WebChannel detects the cut after a random delay of up to 45 s.
    app.setOnline(false);
    await app.findByText(/You are offline/);
    expect(app.getByRole('radio', { name: 'O-' })).toBeChecked();
    app.setOnline(true);

    await waitFor(async () =>
      expect(await readRecord(`donorProfiles/${user.id}`)).toMatchObject({
        bloodGroup: 'O-',
      }),
    );
  });

  it('requires a choice of who can call', async () => {
    const app = await renderApp({
      link: 'blood/edit-profile',
      user: await createTestUser(),
    });

    await app.press('O-', 'radio');
    await app.press('Save');

    expect(await app.findByText('Choose one.')).toBeOnTheScreen();
  });

  it('shows the date of becoming eligible after "I donated today"', async () => {
    const app = await renderApp({ link, user: await createDonor() });

    await app.press('I donated today');
    await app.press('Yes, I donated');

    await app.findByText('Thank you for donating');
    const expectedDate = createLanguageFormatter('en').formatDate(
      addDays(getDhakaDate(Date.now()), 90),
    );
    expect(app.getByText(`From ${expectedDate}`)).toBeOnTheScreen();
  });

  it('shows the profile of a suspended account as hidden', async () => {
    const user = await createDonor();
    await writeRecord(`users/${user.id}`, { accountState: 'suspended' });

    const app = await renderApp({ link, user });

    expect(await app.findByText('Hidden from search')).toBeOnTheScreen();
  });

  it('stores a change of availability', async () => {
    const user = await createDonor();
    const app = await renderApp({ link, user });

    await app.press('Available to donate', 'switch');

    await waitFor(async () =>
      expect(await readRecord(`donorProfiles/${user.id}`)).toMatchObject({
        available: false,
      }),
    );
  });

  it('deletes the profile after a confirmation', async () => {
    const user = await createDonor();
    const app = await renderApp({ link, user });

    await app.press('Delete donor profile');
    await app.press('Delete');

    await app.findByText('Deleted');
    expect(await readRecord(`donorProfiles/${user.id}`)).toBeNull();
  });
});
