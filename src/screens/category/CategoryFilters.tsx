import { Chip, ChipRow } from '../../components/Chip';
import { MenuChip } from '../../components/MenuChip';
import type { ListingKind } from '../../domain/categories/category';
import { PRICE_ORDERS } from '../../domain/listingIndex/filters';
import { JOB_TYPES, OFFER_TYPES } from '../../domain/listings/attributes';
import { usePosition } from '../../hooks/useLocation';
import { useFormatter } from '../../i18n/useFormatter';
import { AreaChip } from '../common/AreaChip';
import { PriceRangeChip } from './PriceRangeChip';
import type { CategoryQuery } from './useCategoryListings';

const KINDS_WITH_PRICE_FILTER: ListingKind[] = ['property', 'hotel', 'rental'];
const KINDS_WITH_HOURS_FILTER: ListingKind[] = [
  'doctor',
  'place',
  'service',
  'lawyer',
  'wedding',
  'contact',
];
const MIN_BEDROOM_COUNTS = [1, 2, 3, 4];

interface CategoryFiltersProps {
  kind: ListingKind;
  query: CategoryQuery;
  onChange(changes: Partial<CategoryQuery>): void;
}

function OpeningChips({ kind, query, onChange }: CategoryFiltersProps) {
  const { t } = useFormatter();
  const labels = {
    today: t(kind === 'doctor' ? 'category.sitsToday' : 'category.openToday'),
    now: t('category.openNow'),
  };
  return (['today', 'now'] as const).map(opening => (
    <Chip
      key={opening}
      type="toggle"
      label={labels[opening]}
      isSelected={query.opening === opening}
      onPress={() =>
        onChange({ opening: query.opening === opening ? null : opening })
      }
    />
  ));
}

function PropertyChips({ query, onChange }: CategoryFiltersProps) {
  const { t } = useFormatter();
  return (
    <>
      <MenuChip
        label={t('category.offerType')}
        clearLabel={t('common.all')}
        options={OFFER_TYPES.map(value => ({
          value,
          label: t(`listing.offerTypes.${value}`),
        }))}
        value={query.offerType ?? null}
        onChange={offerType => onChange({ offerType })}
      />
      <MenuChip
        label={t('listing.fields.bedroomCount')}
        clearLabel={t('common.all')}
        options={MIN_BEDROOM_COUNTS.map(count => ({
          value: count,
          label: t('category.minBedrooms', { count }),
        }))}
        value={query.minBedroomCount ?? null}
        onChange={minBedroomCount => onChange({ minBedroomCount })}
      />
    </>
  );
}

function PriceChips({ query, onChange }: CategoryFiltersProps) {
  const { t } = useFormatter();
  return (
    <>
      <PriceRangeChip range={query} onChange={onChange} />
      <MenuChip
        label={t('category.sort')}
        clearLabel={t('category.defaultSort')}
        options={PRICE_ORDERS.map(value => ({
          value,
          label: t(`category.priceOrders.${value}`),
        }))}
        value={query.priceOrder ?? null}
        onChange={priceOrder => onChange({ priceOrder })}
      />
    </>
  );
}

export function CategoryFilters(props: CategoryFiltersProps) {
  const { kind, query, onChange } = props;
  const { t } = useFormatter();
  const hasPosition = usePosition() !== null;
  const isNearestFirst =
    hasPosition && query.isNearestFirst && !query.priceOrder;
  return (
    <ChipRow>
      <Chip
        type="toggle"
        icon="navigate"
        label={t('category.nearMe')}
        isSelected={isNearestFirst}
        isDisabled={!hasPosition}
        onPress={() =>
          onChange({ isNearestFirst: !isNearestFirst, priceOrder: null })
        }
      />
      <AreaChip
        value={query.areaId ?? null}
        onChange={areaId => onChange({ areaId })}
      />
      {KINDS_WITH_HOURS_FILTER.includes(kind) && <OpeningChips {...props} />}
      {kind === 'property' && <PropertyChips {...props} />}
      {KINDS_WITH_PRICE_FILTER.includes(kind) && <PriceChips {...props} />}
      {kind === 'job' && (
        <MenuChip
          label={t('listing.fields.jobType')}
          clearLabel={t('common.all')}
          options={JOB_TYPES.map(value => ({
            value,
            label: t(`listing.jobTypes.${value}`),
          }))}
          value={query.jobType ?? null}
          onChange={jobType => onChange({ jobType })}
        />
      )}
    </ChipRow>
  );
}
