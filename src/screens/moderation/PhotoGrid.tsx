import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Thumbnail } from '../common/Photo';

/** Shows every photo at once, so that none is approved unseen. */
export function PhotoGrid({ photoIds }: { photoIds: string[] }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  if (photoIds.length === 0) {
    return null;
  }
  return (
    <Row wrap>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={t('common.photoPosition', {
            position: index + 1,
            total: photoIds.length,
          })}
          onPress={() =>
            navigation.navigate('PhotoViewer', {
              photoIds,
              initialIndex: index,
            })
          }
        >
          <Thumbnail
            icon="image-outline"
            tone="neutral"
            photoId={photoId}
            size={104}
          />
        </Touchable>
      ))}
    </Row>
  );
}
