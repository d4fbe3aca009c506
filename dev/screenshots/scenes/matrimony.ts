import type { Scene } from '../scene';

const memberScenes: Scene[] = [
  { name: 'matrimony-browse', path: 'matrimony' },
  { name: 'matrimony-browse-offline', path: 'matrimony', network: 'offline' },
  {
    name: 'matrimony-browse-age',
    path: 'matrimony',
    act: ({ press, t }) => press(t('matrimony.fields.age')),
  },
  {
    name: 'matrimony-browse-empty',
    path: 'matrimony',
    async act({ press, fill, t }) {
      await press(t('matrimony.fields.age'));
      await fill(t('matrimony.filters.minAge'), '60');
      await press(t('matrimony.filters.apply'));
    },
  },
  { name: 'matrimony-interests-received', path: 'matrimony?tab=interests' },
  {
    name: 'matrimony-interests-sent',
    path: 'matrimony?tab=interests&list=sent',
  },
  {
    name: 'matrimony-interests-accepted',
    path: 'matrimony?tab=interests&list=accepted',
  },
  { name: 'matrimony-member', path: 'matrimony/members/sadia' },
  { name: 'matrimony-member-received', path: 'matrimony/members/sumaiya' },
  { name: 'matrimony-member-accepted', path: 'matrimony/members/nabila' },
  { name: 'matrimony-member-unavailable', path: 'matrimony/members/deleted' },
  {
    name: 'matrimony-member-report',
    path: 'matrimony/members/sadia',
    act: ({ press, t }) => press(t('matrimony.report.action')),
  },
  {
    name: 'matrimony-member-block',
    path: 'matrimony/members/sadia',
    act: ({ press, t }) => press(t('matrimony.block.action')),
  },
  { name: 'matrimony-profile', path: 'matrimony?tab=profile' },
  {
    name: 'matrimony-form-edit',
    path: 'matrimony/edit-profile',
    act: ({ scrollToEnd }) => scrollToEnd(),
  },
];

export const scenes: Scene[] = [
  { name: 'matrimony-intro', path: 'matrimony' },
  {
    name: 'matrimony-loading',
    path: 'matrimony',
    login: 'member',
    network: 'stalled',
  },
  {
    name: 'matrimony-error',
    path: 'matrimony',
    login: 'member',
    network: 'unreachable',
  },
  { name: 'matrimony-form', path: 'matrimony/edit-profile', login: 'resident' },
  {
    name: 'matrimony-form-errors',
    path: 'matrimony/edit-profile',
    login: 'resident',
    act: ({ press, t }) => press(t('common.save')),
  },
  ...memberScenes.map((scene): Scene => ({ ...scene, login: 'member' })),
];
