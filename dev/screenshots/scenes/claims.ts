import type { Scene } from '../scene';

const path = 'listings/clinic-kachua-seba/claim';

export const scenes: Scene[] = [
  { name: 'overview', path },
  {
    name: 'code',
    path,
    login: 'resident',
    act: ({ press, t }) => press(t('accounts.phone.sendCode')),
  },
  {
    name: 'done',
    path: 'listings/doctor-nusrat-jahan/claim',
    login: 'provider',
  },
  { name: 'unavailable', path: 'listings/doctor-nusrat-jahan/claim' },
];
