import { randomInt, randomUUID } from 'node:crypto';
import { getSampleEmail, SAMPLE_PASSWORD } from '../../sample/logins';
import type { Scene, SceneContext } from '../scene';

/** Each run uses another number, so that no limit on codes is reached. */
async function requestCode({ fill, press, t }: SceneContext) {
  await fill(
    t('accounts.phone.label'),
    `0105${randomInt(1_000_000, 10_000_000)}`,
  );
  await press(t('accounts.phone.sendCode'));
}

async function openEmailForm({ fill, press, t }: SceneContext, email: string) {
  await press(t('accounts.signIn.useEmail'));
  await fill(t('accounts.email.label'), email);
}

async function openRegistration(context: SceneContext) {
  const { fill, page, press, t } = context;
  await openEmailForm(context, getSampleEmail(randomUUID()));
  await press(t('accounts.email.signUp.link'));
  await fill(t('accounts.email.password'), SAMPLE_PASSWORD);
  await press(t('accounts.email.signUp.action'));
  await page.getByText(t('accounts.registration.title')).waitFor();
}

export const scenes: Scene[] = [
  { name: 'sign-in', path: 'sign-in' },
  {
    name: 'sign-in-invalid-offline',
    path: 'sign-in',
    network: 'offline',
    async act({ fill, press, t }) {
      await fill(t('accounts.phone.label'), '0100000000');
      await press(t('accounts.phone.sendCode'));
    },
  },
  {
    name: 'code',
    path: 'sign-in',
    async act(context) {
      await requestCode(context);
      await context.fill(context.t('accounts.code.label'), '4815');
    },
  },
  {
    name: 'code-wrong',
    path: 'sign-in',
    async act(context) {
      await requestCode(context);
      await context.fill(context.t('accounts.code.label'), '481516');
    },
  },
  {
    name: 'email-wrong-password',
    path: 'sign-in',
    async act(context) {
      const { fill, press, t } = context;
      await openEmailForm(context, getSampleEmail('resident'));
      await fill(t('accounts.email.password'), 'wrong-password');
      await press(t('accounts.email.signIn.action'));
    },
  },
  {
    name: 'email-sign-up',
    path: 'sign-in',
    async act({ press, t }) {
      await press(t('accounts.signIn.useEmail'));
      await press(t('accounts.email.signUp.link'));
    },
  },
  {
    name: 'email-reset',
    path: 'sign-in',
    async act(context) {
      const { press, t } = context;
      await openEmailForm(context, getSampleEmail('mitu'));
      await press(t('accounts.email.reset.link'));
      await press(t('accounts.email.reset.action'));
    },
  },
  { name: 'registration', path: 'sign-in', act: openRegistration },
  {
    name: 'registration-invalid',
    path: 'sign-in',
    async act(context) {
      await openRegistration(context);
      await context.press(context.t('accounts.registration.action'));
    },
  },
  { name: 'phone-confirm', path: 'profile/phone', login: 'newcomer' },
  { name: 'phone-change', path: 'profile/phone', login: 'resident' },
  { name: 'profile-guest', path: 'profile' },
  { name: 'profile', path: 'profile', login: 'resident' },
  {
    name: 'profile-end',
    path: 'profile',
    login: 'newcomer',
    act: ({ scrollToEnd }) => scrollToEnd(),
  },
  { name: 'profile-moderator', path: 'profile', login: 'moderator' },
  { name: 'profile-suspended', path: 'profile', login: 'suspended' },
  { name: 'profile-edit', path: 'profile/edit', login: 'resident' },
  {
    name: 'profile-language',
    path: 'profile',
    act: ({ press, t }) => press(t('accounts.menu.language')),
  },
  { name: 'terms', path: 'terms' },
  { name: 'privacy', path: 'privacy' },
];
