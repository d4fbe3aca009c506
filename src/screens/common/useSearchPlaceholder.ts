import { useIsNarrow } from '../../components/useIsNarrow';
import { useFormatter } from '../../i18n/useFormatter';

/** Returns the hint of the search field, without its examples where they would be cut off. */
export function useSearchPlaceholder(): string {
  const { t } = useFormatter();
  return t(
    useIsNarrow() ? 'home.shortSearchPlaceholder' : 'home.searchPlaceholder',
  );
}
