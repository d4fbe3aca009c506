import { StyleSheet, View } from 'react-native';
import { IconTile, type IconAppearance } from '../../components/IconTile';
import { radii } from '../../config/theme';
import { getPhotoPath, type PhotoSize } from '../../domain/photos/photo';
import { useRuntime } from '../../hooks/useRuntime';
import { usePlatformAdapters } from '../../platform/PlatformContext';
import type { ImageViewProps } from '../../platform/types';

interface PhotoProps extends Partial<Omit<ImageViewProps, 'uri'>> {
  photoId: string;
  size: PhotoSize;
}

/** Fills its parent unless `style` sizes it. It is transparent until loaded. */
export function Photo({
  photoId,
  size,
  contentFit = 'cover',
  style = styles.fill,
  ...props
}: PhotoProps) {
  const { ImageView } = usePlatformAdapters();
  const { functionsOrigin } = useRuntime().clients;
  return (
    <ImageView
      {...props}
      uri={`${functionsOrigin}/${getPhotoPath(photoId, size)}`}
      contentFit={contentFit}
      style={style}
    />
  );
}

interface ThumbnailProps extends IconAppearance {
  photoId: string | null | undefined;
  size?: number;
}

/** Shows the icon, covered by the photo once there is one and it has loaded. */
export function Thumbnail({
  photoId,
  size = 48,
  ...appearance
}: ThumbnailProps) {
  return (
    <View
      style={[
        styles.thumbnail,
        { borderRadius: Math.min(size * 0.3, radii.tile) },
      ]}
    >
      <IconTile {...appearance} size={size} />
      {!!photoId && <Photo photoId={photoId} size="thumbnail" />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', width: '100%', height: '100%' },
  thumbnail: { overflow: 'hidden' },
});
