import type {
  Category,
  ListingKind,
} from '../../../domain/categories/category';
import { getChildCategories } from '../../../domain/categories/categoryTree';
import {
  AREAS,
  HEADQUARTERS_AREA_ID,
  type AreaId,
} from '../../../domain/geo/areas';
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
const DOCTOR_PREFIX = /^(dr|ডা)[.:ঃ\s]+/i;

/** Returns the functions that fill the form from the listing, the account and the category. */
export function usePrefill({ listing, categoryId, isUnclaimed }: EditorTarget) {
  const { t, formatName, formatArea, formatPhone, formatNumber } =
    useFormatter();
  const categories = useReferenceData('categories').data ?? [];
  const currentAreaId = useCurrentAreaId();
  const { user } = useSession();
  const owner = isUnclaimed ? null : user;

  function suggestTitle(category: Category, areaId: AreaId): string {
    if (!owner || !PERSONAL_KINDS.includes(category.kind)) {
      return `${formatName(category)}, ${formatArea(areaId)}`;
    }
    return category.kind === 'doctor'
      ? t('posting.editor.doctorTitle', {
          name: owner.name.replace(DOCTOR_PREFIX, ''),
        })
      : `${owner.name} – ${formatName(category)}`;
  }

  function findCategory(id: string | undefined): Category | undefined {
    return categories.find(category => category.id === id);
  }

  /** Returns the suggestion for `category` and `values.area`, unless the user wrote the title. */
  function getUpdatedTitle(
    values: ListingFormValues,
    category = findCategory(values.categoryId),
  ): string {
    const currentCategory = findCategory(values.categoryId);
    const isReplaceable =
      values.title === '' ||
      (currentCategory &&
        AREAS.some(
          area => values.title === suggestTitle(currentCategory, area.id),
        ));
    return category && isReplaceable
      ? suggestTitle(category, values.area)
      : values.title;
  }

  function prefillCategory(
    values: ListingFormValues,
    category: Category,
  ): ListingFormValues {
    return {
      ...applyCategory(values, category),
      title: getUpdatedTitle(values, category),
    };
  }

  function getInitialValues(): ListingFormValues {
    if (listing) {
      const storedValues = getEditableValues(listing, formatNumber);
      return { ...storedValues, phone: formatPhone(storedValues.phone) };
    }
    const values = createBlankValues(
      owner?.area ?? currentAreaId ?? HEADQUARTERS_AREA_ID,
      owner?.phone ? formatPhone(owner.phone) : '',
    );
    const category = findCategory(categoryId);
    return category && getChildCategories(categories, category.id).length === 0
      ? prefillCategory(values, category)
      : values;
  }

  return { getInitialValues, getUpdatedTitle, prefillCategory };
}
