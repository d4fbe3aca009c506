import { FactGrid } from '../../components/FactGrid';
import { TextSection } from '../../components/TextSection';
import { hasCoordinates } from '../../domain/geo/coordinates';
import { toWeekIntervals } from '../../domain/hours/weeklyHours';
import type { ListingContent } from '../../domain/listings/listing';
import { getCategoryAppearance, useCategory } from '../../hooks/useDirectory';
import { useFormatter } from '../../i18n/useFormatter';
import { HoursSection } from './HoursSection';
import { getAttributeFacts } from './listingFacts';
import { PinPreview } from './PinPreview';

/** A listing's fields, hours, description and address, as siblings for a parent with a gap. */
export function ListingBody({ listing }: { listing: ListingContent }) {
  const formatter = useFormatter();
  const { t, formatPhone } = formatter;
  const appearance = getCategoryAppearance(useCategory(listing.categoryId));
  return (
    <>
      <FactGrid
        facts={[
          ...getAttributeFacts(listing, formatter),
          {
            label: t('listing.fields.phone'),
            value: formatPhone(listing.phone),
          },
        ]}
      />
      <HoursSection intervals={toWeekIntervals(listing.hours)} />
      <TextSection title={t('listing.about')} text={listing.description} />
      <TextSection title={t('listing.address')} text={listing.address}>
        {hasCoordinates(listing) && (
          <PinPreview lat={listing.lat} lng={listing.lng} {...appearance} />
        )}
      </TextSection>
    </>
  );
}
