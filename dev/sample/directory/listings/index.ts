import type { IsoDate } from '../../../../src/domain/time/dhakaTime';
import type { SampleListing } from '../sampleListing';
import { BEAUTY_LISTINGS } from './beauty';
import { BUSINESS_SUPPORT_LISTINGS } from './businessSupport';
import { DOCTOR_LISTINGS } from './doctor';
import { EDUCATION_LISTINGS } from './education';
import { FOOD_LISTINGS } from './food';
import { HEALTH_LISTINGS } from './health';
import { LEGAL_LISTINGS } from './legal';
import { LODGING_LISTINGS } from './lodging';
import { OFFICE_MEDIA_LISTINGS } from './officeMedia';
import { PROPERTY_LISTINGS } from './property';
import { REPAIR_LISTINGS } from './repair';
import { SHOPPING_LISTINGS } from './shopping';
import { VEHICLE_RENTAL_LISTINGS } from './vehicleRental';
import { WEDDING_LISTINGS } from './wedding';
import { WORSHIP_LISTINGS } from './worship';
import { createWorkListings } from './work';

/** Returns every sample listing. The people and businesses are invented. */
export function getSampleListings(today: IsoDate): SampleListing[] {
  return [
    ...BEAUTY_LISTINGS,
    ...BUSINESS_SUPPORT_LISTINGS,
    ...DOCTOR_LISTINGS,
    ...EDUCATION_LISTINGS,
    ...FOOD_LISTINGS,
    ...HEALTH_LISTINGS,
    ...LEGAL_LISTINGS,
    ...LODGING_LISTINGS,
    ...OFFICE_MEDIA_LISTINGS,
    ...PROPERTY_LISTINGS,
    ...REPAIR_LISTINGS,
    ...SHOPPING_LISTINGS,
    ...VEHICLE_RENTAL_LISTINGS,
    ...WEDDING_LISTINGS,
    ...WORSHIP_LISTINGS,
    ...createWorkListings(today),
  ];
}
