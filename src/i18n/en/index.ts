import { common } from './common';
import { category, emergency, home, services, tabs } from './directory';
import { commonErrors, validation } from './errors';
import { formats } from './formats';
import { listing } from './listing';

export const en = {
  common,
  formats,
  validation,
  tabs,
  home,
  services,
  category,
  listing,
  emergency,
  errors: { common: commonErrors },
};
