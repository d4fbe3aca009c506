import type { Fact } from '../../../components/FactGrid';
import { hasCoordinates } from '../../../domain/geo/coordinates';
import { toWeekIntervals } from '../../../domain/hours/weeklyHours';
import type { ListingContent } from '../../../domain/listings/listing';
import type { Formatter } from '../../../i18n/formatter';
import type { Category } from '../../../domain/categories/category';
import { getAttributeFacts, getHoursFacts } from '../../common/listingFacts';
import { formatAmounts } from '../../common/listingText';

const PIN_DECIMAL_COUNT = 5;

/** An empty value means that the field was not filled in. */
export interface FieldChange {
  label: string;
  previousValue: string;
  value: string;
}

/** Returns the text of every field but `photos`, keyed by its label. */
function formatFields(
  content: ListingContent,
  categories: readonly Category[],
  formatter: Formatter,
): Map<string, string | null> {
  const { t, formatName, formatPhone, formatArea, formatDigits } = formatter;
  const category = categories.find(({ id }) => id === content.categoryId);
  const hours = getHoursFacts(toWeekIntervals(content.hours), formatter)
    .map(({ label, value }) => `${label}: ${value}`)
    .join('\n');
  const pin = hasCoordinates(content)
    ? [content.lat, content.lng]
        .map(degrees => formatDigits(degrees.toFixed(PIN_DECIMAL_COUNT)))
        .join(', ')
    : null;
  const facts: Fact[] = [
    { label: t('moderation.fields.title'), value: content.title },
    {
      label: t('moderation.fields.category'),
      value: category ? formatName(category) : null,
    },
    { label: t('listing.fields.phone'), value: formatPhone(content.phone) },
    {
      label: t(`listing.priceLabels.${content.kind}`),
      value: formatAmounts(content, formatter),
    },
    ...getAttributeFacts(content, formatter),
    { label: t('moderation.fields.description'), value: content.description },
    { label: t('listing.hours'), value: hours },
    { label: t('common.area'), value: formatArea(content.area) },
    { label: t('listing.address'), value: content.address },
    { label: t('moderation.fields.pin'), value: pin },
  ];
  return new Map(facts.map(({ label, value }) => [label, value]));
}

/** Returns each field, apart from `photos`, that reads differently in `content` than in `previousContent`. */
export function getFieldChanges(
  previousContent: ListingContent,
  content: ListingContent,
  categories: readonly Category[],
  formatter: Formatter,
): FieldChange[] {
  const previousFields = formatFields(previousContent, categories, formatter);
  const fields = formatFields(content, categories, formatter);
  return [...new Set([...fields.keys(), ...previousFields.keys()])]
    .map(label => ({
      label,
      previousValue: previousFields.get(label) ?? '',
      value: fields.get(label) ?? '',
    }))
    .filter(({ previousValue, value }) => previousValue !== value);
}
