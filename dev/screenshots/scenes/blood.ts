import type { Scene, SceneContext } from '../scene';

const chooseGroup = ({ press }: SceneContext) => press(/^B\+$/, 'radio');
const showOwnRequests = ({ press, t }: SceneContext) =>
  press(t('blood.scopes.own.label'), 'radio');

export const scenes: Scene[] = [
  { name: 'blood-start', path: 'blood' },
  { name: 'blood-donors', path: 'blood', act: chooseGroup },
  {
    name: 'blood-donors-compatible',
    path: 'blood',
    act: ({ press }) => press('AB-', 'radio'),
  },
  {
    name: 'blood-donors-loading',
    path: 'blood',
    network: 'stalled',
    act: chooseGroup,
  },
  {
    name: 'blood-donors-error',
    path: 'blood',
    network: 'unreachable',
    act: chooseGroup,
  },
  {
    name: 'blood-donors-sign-in',
    path: 'blood',
    async act(context) {
      await chooseGroup(context);
      await context.press('ফারহানা আক্তার');
    },
  },
  { name: 'blood-requests', path: 'blood?tab=requests', login: 'resident' },
  {
    name: 'blood-requests-offline',
    path: 'blood?tab=requests',
    network: 'offline',
  },
  {
    name: 'blood-requests-own',
    path: 'blood?tab=requests',
    login: 'resident',
    act: showOwnRequests,
  },
  {
    name: 'blood-requests-empty',
    path: 'blood?tab=requests',
    login: 'newcomer',
    act: showOwnRequests,
  },
  { name: 'blood-request-guest', path: 'blood/requests/resident-open' },
  {
    name: 'blood-request-own',
    path: 'blood/requests/resident-open',
    login: 'resident',
  },
  {
    name: 'blood-request-unanswered',
    path: 'blood/requests/unanswered',
    login: 'provider',
  },
  {
    name: 'blood-request-fulfilled',
    path: 'blood/requests/resident-fulfilled',
    login: 'resident',
  },
  {
    name: 'blood-request-donor',
    path: 'blood/requests/resident-open',
    login: 'donor',
  },
  {
    name: 'blood-request-answered',
    path: 'blood/requests/answered-by-donor',
    login: 'donor',
  },
  {
    name: 'blood-request-incompatible',
    path: 'blood/requests/unanswered',
    login: 'donor',
  },
  { name: 'blood-request-removed', path: 'blood/requests/deleted' },
  { name: 'blood-request-form', path: 'blood/new-request' },
  {
    name: 'blood-request-form-errors',
    path: 'blood/new-request',
    act: ({ press, t }) => press(t('blood.form.submit')),
  },
  { name: 'blood-profile-intro', path: 'blood?tab=profile' },
  { name: 'blood-profile', path: 'blood?tab=profile', login: 'donor' },
  {
    name: 'blood-profile-donation',
    path: 'blood?tab=profile',
    login: 'donor',
    act: ({ press, t }) => press(t('blood.donation.action')),
  },
  { name: 'blood-profile-form', path: 'blood/edit-profile', login: 'resident' },
];
