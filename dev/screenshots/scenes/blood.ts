import type { Scene, SceneContext } from '../scene';

const chooseGroup = ({ press }: SceneContext) => press(/^B\+$/, 'radio');
const showOwnRequests = ({ press, t }: SceneContext) =>
  press(t('blood.scopes.own.label'), 'radio');

export const scenes: Scene[] = [
  { name: 'start', path: 'blood' },
  { name: 'donors', path: 'blood', act: chooseGroup },
  {
    name: 'donors-empty',
    path: 'blood',
    act: ({ press }) => press('O-', 'radio'),
  },
  {
    name: 'donors-compatible',
    path: 'blood',
    act: ({ press }) => press('AB-', 'radio'),
  },
  {
    name: 'donors-loading',
    path: 'blood',
    network: 'stalled',
    act: chooseGroup,
  },
  {
    name: 'donors-error',
    path: 'blood',
    network: 'unreachable',
    act: chooseGroup,
  },
  {
    name: 'donors-sign-in',
    path: 'blood',
    async act(context) {
      await chooseGroup(context);
      await context.press('ফারহানা আক্তার');
    },
  },
  { name: 'requests', path: 'blood?tab=requests', login: 'resident' },
  {
    name: 'requests-offline',
    path: 'blood?tab=requests',
    network: 'offline',
  },
  {
    name: 'requests-own',
    path: 'blood?tab=requests',
    login: 'resident',
    act: showOwnRequests,
  },
  {
    name: 'requests-empty',
    path: 'blood?tab=requests',
    login: 'newcomer',
    act: showOwnRequests,
  },
  { name: 'request-guest', path: 'blood/requests/resident-open' },
  {
    name: 'request-own',
    path: 'blood/requests/answered-by-donor',
    login: 'owner',
  },
  {
    name: 'request-unanswered',
    path: 'blood/requests/unanswered',
    login: 'provider',
  },
  {
    name: 'request-fulfilled',
    path: 'blood/requests/resident-fulfilled',
    login: 'resident',
  },
  {
    name: 'request-donor',
    path: 'blood/requests/resident-open',
    login: 'donor',
  },
  {
    name: 'request-answered',
    path: 'blood/requests/answered-by-donor',
    login: 'donor',
  },
  {
    name: 'request-incompatible',
    path: 'blood/requests/unanswered',
    login: 'donor',
  },
  { name: 'request-removed', path: 'blood/requests/deleted' },
  { name: 'request-form', path: 'blood/new-request' },
  {
    name: 'request-form-errors',
    path: 'blood/new-request',
    act: ({ press, t }) => press(t('blood.form.submit')),
  },
  { name: 'profile-ineligible', path: 'blood?tab=profile', login: 'owner' },
  { name: 'profile-intro', path: 'blood?tab=profile' },
  { name: 'profile', path: 'blood?tab=profile', login: 'donor' },
  {
    name: 'profile-donation',
    path: 'blood?tab=profile',
    login: 'donor',
    act: ({ press, t }) => press(t('blood.donation.action')),
  },
  { name: 'profile-form', path: 'blood/edit-profile', login: 'resident' },
];
