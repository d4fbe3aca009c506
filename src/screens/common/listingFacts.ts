import type { Fact } from '../../components/FactGrid';
import {
  groupWeekdays,
  type TimeRange,
  type WeekInterval,
} from '../../domain/hours/weeklyHours';
import type { ListingAttributes } from '../../domain/listings/attributes';
import type { ListingContent } from '../../domain/listings/listing';
import type { en } from '../../i18n/en';
import type { Formatter } from '../../i18n/formatter';

type FieldName = keyof typeof en.listing.fields;
type FieldValues = Partial<Record<FieldName, string | null>>;

function formatAttributes(
  { kind, attrs }: ListingContent,
  formatter: Formatter,
): FieldValues {
  const { t, formatNumber, formatTime, formatDate, formatArea } = formatter;
  const formatCount = (count: number | null) =>
    count === null ? null : formatNumber(count);
  const formatYears = (count: number | null) =>
    count ? t('formats.years', { count }) : null;
  const formatFlag = (isSet: boolean) => t(isSet ? 'common.yes' : 'common.no');
  const formatService = (service: ListingAttributes<'service'>) => ({
    services: service.services,
    areasServed: service.areasServed.map(formatArea).join(', '),
    experienceYears: formatYears(service.experienceYears),
  });

  switch (kind) {
    case 'place':
      return {};
    case 'contact':
      return {
        designation: attrs.designation,
        organisation: attrs.organisation,
      };
    case 'service':
      return formatService(attrs);
    case 'wedding':
      return {
        ...formatService(attrs),
        guestCapacity: formatCount(attrs.guestCapacity),
        packages: attrs.packages,
      };
    case 'lawyer':
      return {
        practiceAreas: attrs.practiceAreas,
        court: attrs.court,
        experienceYears: formatYears(attrs.experienceYears),
      };
    case 'doctor':
      return {
        speciality: attrs.speciality,
        degrees: attrs.degrees,
        experienceYears: formatYears(attrs.experienceYears),
        bmdcNumber: attrs.bmdcNumber,
        consultationMode: t(
          `listing.consultationModes.${attrs.consultationMode}`,
        ),
        chamber: attrs.chamber,
      };
    case 'hotel':
      return {
        checkInTime: attrs.checkInTime && formatTime(attrs.checkInTime),
        checkOutTime: attrs.checkOutTime && formatTime(attrs.checkOutTime),
        roomTypes: attrs.roomTypes,
        amenities: attrs.amenities
          .map(amenity => t(`listing.amenities.${amenity}`))
          .join(', '),
      };
    case 'rental':
      return {
        vehicle: t(`listing.vehicles.${attrs.vehicle}`),
        model: attrs.model,
        seatCount: formatCount(attrs.seatCount),
        tonnage: formatCount(attrs.tonnage),
        hasAc: formatFlag(attrs.hasAc),
        withDriver: formatFlag(attrs.withDriver),
      };
    case 'property':
      return {
        offerType: t(`listing.offerTypes.${attrs.offerType}`),
        propertyType: t(`listing.propertyTypes.${attrs.propertyType}`),
        size:
          attrs.size === null
            ? null
            : `${formatNumber(attrs.size)} ${t(`listing.sizeUnits.${attrs.sizeUnit}`).toLowerCase()}`,
        bedroomCount: formatCount(attrs.bedroomCount),
        bathroomCount: formatCount(attrs.bathroomCount),
        tenantType:
          attrs.tenantType && t(`listing.tenantTypes.${attrs.tenantType}`),
      };
    case 'job':
      return {
        employer: attrs.employer,
        jobType: t(`listing.jobTypes.${attrs.jobType}`),
        deadline: attrs.deadline && formatDate(attrs.deadline),
        howToApply: attrs.howToApply,
      };
  }
}

/** Returns the fields of the listing's kind as labelled text. */
export function getAttributeFacts(
  listing: ListingContent,
  formatter: Formatter,
): Fact[] {
  return Object.entries(formatAttributes(listing, formatter)).map(
    ([fieldName, value]) => ({
      label: formatter.t(`listing.fields.${fieldName as FieldName}`),
      value,
    }),
  );
}

/** Returns one fact for each run of weekdays that share their hours. */
export function getHoursFacts(
  intervals: WeekInterval[],
  { t, formatTime, formatWeekday }: Formatter,
): Fact[] {
  function formatDays(days: number[]): string {
    const names = days.map(day =>
      formatWeekday(day, days.length === 1 ? 'long' : 'short'),
    );
    if (names.length === 7) {
      return t('listing.status.everyDay');
    }
    return names.length > 2
      ? t('formats.range', { from: names[0], to: names.at(-1) })
      : names.join(', ');
  }

  function formatRange({ open, close }: TimeRange): string {
    return open === close
      ? t('listing.status.allDay')
      : `${formatTime(open)} – ${formatTime(close)}`;
  }

  return groupWeekdays(intervals).map(({ days, ranges }) => ({
    label: formatDays(days),
    value: ranges.map(formatRange).join(', ') || t('listing.status.closed'),
  }));
}
