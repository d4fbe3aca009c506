import { ActionRow } from '../../../components/ActionRow';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { SummaryRow } from '../../../components/SummaryRow';
import type { ListingContent } from '../../../domain/listings/listing';
import {
  getCategoryAppearance,
  useCategory,
} from '../../../hooks/useDirectory';
import { joinDetails } from '../../../i18n/formatter';
import { useFormatter } from '../../../i18n/useFormatter';
import { ListingBody } from '../../common/ListingBody';
import { formatAmounts } from '../../common/listingText';
import { Thumbnail } from '../../common/Photo';
import type { Step } from './useEditorSteps';

interface SummaryStepProps {
  content: ListingContent;
  onEdit(step: Step): void;
}

export function SummaryStep({ content, onEdit }: SummaryStepProps) {
  const formatter = useFormatter();
  const { t, formatName, formatArea } = formatter;
  const category = useCategory(content.categoryId);
  const appearance = getCategoryAppearance(category);
  const [coverPhotoId, ...otherPhotoIds] = content.photos;
  const price = formatAmounts(content, formatter);

  return (
    <>
      <Card>
        <SummaryRow
          leading={
            <Thumbnail {...appearance} photoId={coverPhotoId} size={72} />
          }
          title={content.title}
          subtitle={joinDetails(
            category && formatName(category),
            formatArea(content.area),
          )}
        >
          {!!price && <AppText variant="label">{price}</AppText>}
        </SummaryRow>
        {otherPhotoIds.length > 0 && (
          <Row wrap>
            {otherPhotoIds.map(photoId => (
              <Thumbnail key={photoId} {...appearance} photoId={photoId} />
            ))}
          </Row>
        )}
      </Card>
      <ListingBody listing={content} />
      <ActionRow
        actions={[
          {
            icon: 'create-outline',
            label: t('posting.editor.changeDetails'),
            onPress: () => onEdit('details'),
          },
          {
            icon: 'images-outline',
            label: t('posting.editor.changePhotos'),
            onPress: () => onEdit('photos'),
          },
        ]}
      />
    </>
  );
}
