import { common } from './common';
import {
  activity,
  features,
  category,
  emergency,
  home,
  services,
  tabs,
} from './directory';
import { commonErrors, validation } from './errors';
import { formats } from './formats';
import { listing } from './listing';
import { accounts } from './accounts';
import { blood } from './blood';
import { bookings } from './bookings';
import { claims } from './claims';
import { content } from './content';
import { deletion } from './deletion';
import { matrimony } from './matrimony';
import { messages } from './messages';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { posting } from './posting';
import { schedules } from './schedules';
import { search } from './search';

export const en = {
  common,
  formats,
  validation,
  tabs,
  features,
  activity,
  home,
  services,
  category,
  listing,
  emergency,
  search,
  accounts,
  deletion,
  claims,
  posting,
  moderation,
  bookings,
  schedules,
  notifications,
  blood,
  matrimony,
  messages,
  content,
  errors: {
    common: commonErrors,
    accounts: accounts.errors,
    deletion: deletion.errors,
    claims: claims.errors,
    posting: posting.errors,
    moderation: moderation.errors,
    bookings: bookings.errors,
    schedules: schedules.errors,
    blood: blood.errors,
    matrimony: matrimony.errors,
    messages: messages.errors,
  },
};
