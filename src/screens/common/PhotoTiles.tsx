import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useFormatter } from '../../i18n/useFormatter';
import { usePlatformAdapters } from '../../platform/PlatformContext';
import type { PhotoUpload } from './usePhotoUploads';

interface PhotoTileProps {
  /** 1 for the first photo. */
  position: number;
  caption?: string;
  /** Makes the caption a button. */
  onPressCaption?(): void;
  isHighlighted?: boolean;
  onRemove(): void;
  children: ReactNode;
}

export function PhotoTileGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

export function PhotoTile({
  position,
  caption,
  onPressCaption,
  isHighlighted,
  onRemove,
  children,
}: PhotoTileProps) {
  const { t } = useFormatter();
  const captionText = (
    <AppText
      variant="captionStrong"
      color={onPressCaption ? 'link' : 'text'}
      align="center"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {caption}
    </AppText>
  );
  return (
    <View style={styles.cell}>
      <View style={[styles.tile, isHighlighted && styles.highlighted]}>
        <View style={styles.picture}>
          <Icon name="image-outline" color={colors.inputBorder} />
          {children}
        </View>
        {onPressCaption ? (
          <Touchable
            aria-label={t('posting.photos.actionLabel', {
              action: caption,
              position,
            })}
            onPress={onPressCaption}
            style={styles.caption}
          >
            {captionText}
          </Touchable>
        ) : (
          !!caption && <View style={styles.caption}>{captionText}</View>
        )}
        <Touchable
          aria-label={t('posting.photos.remove', { position })}
          onPress={onRemove}
          style={styles.remove}
        >
          <View style={styles.removeCircle}>
            <Icon name="close" size={18} />
          </View>
        </Touchable>
      </View>
    </View>
  );
}

interface UploadTileProps extends Pick<
  PhotoTileProps,
  'position' | 'onRemove'
> {
  upload: PhotoUpload;
  isActive: boolean;
  onRetry(): void;
}

export function UploadTile({
  upload,
  isActive,
  onRetry,
  ...tileProps
}: UploadTileProps) {
  const { t } = useFormatter();
  const { ImageView } = usePlatformAdapters();
  const progressText = t(
    isActive ? 'posting.photos.uploading' : 'posting.photos.queued',
  );
  return (
    <PhotoTile
      {...tileProps}
      caption={upload.error ? t('common.retry') : progressText}
      onPressCaption={upload.error ? onRetry : undefined}
    >
      <ImageView
        uri={upload.photo.uri}
        contentFit="cover"
        style={styles.image}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        {isActive ? (
          <ActivityIndicator
            aria-label={progressText}
            color={colors.textInverse}
          />
        ) : (
          <Icon
            name={upload.error ? 'alert-circle' : 'time-outline'}
            size={28}
            color={colors.textInverse}
          />
        )}
      </View>
    </PhotoTile>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
  },
  cell: { width: '33.3%', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  highlighted: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
  picture: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.muted,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  caption: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeCircle: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
