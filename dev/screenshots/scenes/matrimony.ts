import type { Scene } from '../scene';

const memberScenes: Scene[] = [
  { name: 'browse', path: 'matrimony' },
  { name: 'browse-offline', path: 'matrimony', network: 'offline' },
  {
    name: 'browse-age',
    path: 'matrimony',
    act: ({ press, t }) => press(t('matrimony.fields.age')),
  },
  {
    name: 'browse-empty',
    path: 'matrimony',
    async act({ press, fill, t }) {
      await press(t('matrimony.fields.age'));
      await fill(t('matrimony.filters.minAge'), '60');
      await press(t('matrimony.filters.apply'));
    },
  },
  { name: 'interests-received', path: 'matrimony?tab=interests' },
  {
    name: 'interests-sent',
    path: 'matrimony?tab=interests&list=sent',
  },
  {
    name: 'interests-accepted',
    path: 'matrimony?tab=interests&list=accepted',
  },
  { name: 'member', path: 'matrimony/members/sadia' },
  { name: 'member-received', path: 'matrimony/members/sumaiya' },
  { name: 'member-accepted', path: 'matrimony/members/nabila' },
  { name: 'member-unavailable', path: 'matrimony/members/deleted' },
  {
    name: 'member-report',
    path: 'matrimony/members/sadia',
    act: ({ press, t }) => press(t('matrimony.report.action')),
  },
  {
    name: 'member-block',
    path: 'matrimony/members/sadia',
    act: ({ press, t }) => press(t('matrimony.block.action')),
  },
  { name: 'profile', path: 'matrimony?tab=profile' },
];

export const scenes: Scene[] = [
  { name: 'intro', path: 'matrimony' },
  {
    name: 'error',
    path: 'matrimony',
    login: 'member',
    network: 'unreachable',
  },
  { name: 'form', path: 'matrimony/edit-profile', login: 'resident' },
  {
    name: 'form-errors',
    path: 'matrimony/edit-profile',
    login: 'resident',
    act: ({ press, t }) => press(t('common.save')),
  },
  {
    name: 'form-photo',
    path: 'matrimony/edit-profile',
    login: 'provider',
    act: ({ scrollToEnd }) => scrollToEnd(),
  },
  { name: 'browse-hidden', path: 'matrimony', login: 'provider' },
  {
    name: 'interests-empty',
    path: 'matrimony?tab=interests',
    login: 'provider',
  },
  { name: 'profile-hidden', path: 'matrimony?tab=profile', login: 'provider' },
  ...memberScenes.map((scene): Scene => ({ ...scene, login: 'member' })),
];
