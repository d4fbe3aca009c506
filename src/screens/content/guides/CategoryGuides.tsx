import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChipRow } from '../../../components/Chip';
import { IconText } from '../../../components/IconText';
import { SectionHeader } from '../../../components/SectionHeader';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../config/theme';
import type { Category } from '../../../domain/categories/category';
import { getCategoryGuides } from '../../../domain/guides/guide';
import { useReferenceData } from '../../../hooks/useDirectory';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

/** At the default text size. */
const CARD_WIDTH = 164;
const MAX_CARD_SCALE = 1.5;

export function CategoryGuides({ category }: { category: Category }) {
  const { t, formatName } = useFormatter();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const width = CARD_WIDTH * Math.min(fontScale, MAX_CARD_SCALE);
  const allGuides = useReferenceData('guides').data ?? [];
  const categories = useReferenceData('categories').data ?? [];
  const guides = getCategoryGuides(allGuides, categories, category);
  if (guides.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('content.guides.heading')} />
      <ChipRow isInsideGutters>
        {guides.map(guide => (
          <Touchable
            key={guide.id}
            onPress={() => navigation.navigate('Guide', { guideId: guide.id })}
            style={[styles.card, { width }]}
          >
            <AppText variant="label">{formatName(guide)}</AppText>
            <IconText
              icon="book-outline"
              text={t('content.guides.stepCount', {
                count: guide.steps.length,
              })}
              variant="caption"
              color="link"
            />
          </Touchable>
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primaryTint,
  },
});
