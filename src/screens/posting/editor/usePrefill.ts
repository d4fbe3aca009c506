import type {
  Category,
  ListingKind,
} from '../../../domain/categories/category';
import { getChildCategories } from '../../../domain/categories/categoryTree';
import { HEADQUARTERS_AREA_ID, type AreaId } from '../../../domain/geo/areas';
import { MAX_TITLE_LENGTH } from '../../../domain/listings/listing';
import { applyCategory } from '../../../domain/posting/categoryDefaults';
import {
  createBlankValues,
  type ListingFormValues,
} from '../../../domain/posting/formValues';
import { getEditableValues } from '../../../domain/posting/storedListing';
import { useReferenceData } from '../../../hooks/useDirectory';
import { useCurrentAreaId } from '../../../hooks/useLocation';
import { useSession } from '../../../hooks/useSession';
import { useFormatter } from '../../../i18n/useFormatter';
import type { EditorTarget } from './types';

/** The kinds whose listings usually carry the poster's own name. */
const PERSONAL_KINDS: ListingKind[] = [
  'doctor',
  'service',
  'lawyer',
  'contact',
];

/** Returns the functions that fill the form from the listing, the account and the category. */
export function usePrefill({ listing, categoryId, isUnclaimed }: EditorTarget) {
  const { formatName, formatArea, formatPhone, formatNumber } = useFormatter();
  const categories = useReferenceData('categories').data ?? [];
  const currentAreaId = useCurrentAreaId();
  const { user } = useSession();
  const owner = isUnclaimed ? null : user;

  function suggestTitle(category: Category, areaId: AreaId): string {
    const title =
      owner && PERSONAL_KINDS.includes(category.kind)
        ? `${owner.name} – ${formatName(category)}`
        : `${formatName(category)}, ${formatArea(areaId)}`;
    return title.slice(0, MAX_TITLE_LENGTH);
  }

  /** Replaces the title only while it is blank or the previous category's suggestion. */
  function prefillCategory(
    values: ListingFormValues,
    category: Category,
  ): ListingFormValues {
    const previousCategory = categories.find(
      ({ id }) => id === values.categoryId,
    );
    const isTitleReplaceable =
      values.title === '' ||
      (previousCategory &&
        values.title === suggestTitle(previousCategory, values.area));
    return {
      ...applyCategory(values, category),
      title: isTitleReplaceable
        ? suggestTitle(category, values.area)
        : values.title,
    };
  }

  function getInitialValues(): ListingFormValues {
    if (listing) {
      return getEditableValues(listing, formatNumber);
    }
    const values = createBlankValues(
      owner?.area ?? currentAreaId ?? HEADQUARTERS_AREA_ID,
      owner?.phone ? formatPhone(owner.phone) : '',
    );
    const category = categories.find(({ id }) => id === categoryId);
    return category && getChildCategories(categories, category.id).length === 0
      ? prefillCategory(values, category)
      : values;
  }

  return { getInitialValues, prefillCategory };
}
