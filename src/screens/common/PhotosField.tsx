import { useEffect, useEffectEvent, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ActionRow } from '../../components/ActionRow';
import { Field, type ControlledFieldProps } from '../../components/form/Field';
import { Notice } from '../../components/Notice';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useFormatter } from '../../i18n/useFormatter';
import { usePlatformAdapters } from '../../platform/PlatformContext';
import { Photo } from './Photo';
import { PhotoTile, PhotoTileGrid, UploadTile } from './PhotoTiles';
import { usePhotoUploads } from './usePhotoUploads';

type PickFailure = 'tooMany' | 'permissionDenied' | 'unavailable';

interface PhotosFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  maxCount: number;
  /** Reports whether a photo is queued, uploading or failed. The form must not be sent meanwhile. */
  onUnfinishedChange(hasUnfinishedUploads: boolean): void;
}

/** Holds the ids of uploaded photos; the first is the cover. Unmounting it cancels unfinished uploads. */
export function PhotosField<Values extends FieldValues, Output>({
  control,
  name,
  maxCount,
  onUnfinishedChange,
  ...fieldProps
}: PhotosFieldProps<Values, Output>) {
  const { t, formatError } = useFormatter();
  const { photos } = usePlatformAdapters();
  const requireAccount = useRequireAccount();
  const { field, fieldState } = useController({ control, name });
  const photoIds: string[] = field.value ?? [];
  const [pickFailure, setPickFailure] = useState<PickFailure | null>(null);
  const { uploads, activeUpload, addUploads, removeUpload, retryUpload } =
    usePhotoUploads(photoId => field.onChange([...photoIds, photoId]));
  const photoCount = photoIds.length + uploads.length;
  const remainingCount = maxCount - photoCount;
  const hasUnfinishedUploads = uploads.length > 0;
  const hasCover = maxCount > 1;

  const reportUnfinished = useEffectEvent(onUnfinishedChange);
  useEffect(() => {
    reportUnfinished(hasUnfinishedUploads);
  }, [hasUnfinishedUploads]);

  async function pickPhotos(source: 'camera' | 'gallery') {
    if (remainingCount <= 0) {
      setPickFailure('tooMany');
      return;
    }
    if (!(await requireAccount())) {
      return;
    }
    const result = await photos.pickPhotos(source, remainingCount);
    if (result.status !== 'picked') {
      setPickFailure(result.status);
      return;
    }
    setPickFailure(result.photos.length > remainingCount ? 'tooMany' : null);
    addUploads(result.photos.slice(0, remainingCount));
  }

  function renderPhoto(photoId: string, index: number) {
    const otherIds = photoIds.filter(id => id !== photoId);
    const coverProps =
      index === 0
        ? { caption: t('posting.photos.cover'), isHighlighted: true }
        : {
            caption: t('posting.photos.makeCover'),
            onPressCaption: () => field.onChange([photoId, ...otherIds]),
          };
    return (
      <PhotoTile
        key={photoId}
        {...(hasCover && coverProps)}
        position={index + 1}
        onRemove={() => {
          setPickFailure(null);
          field.onChange(otherIds);
        }}
      >
        <Photo photoId={photoId} size="thumbnail" />
      </PhotoTile>
    );
  }

  const uploadErrorMessages = new Set(
    uploads.flatMap(({ error }) => (error ? formatError(error) : [])),
  );

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      {photoCount > 0 && (
        <PhotoTileGrid>
          {photoIds.map(renderPhoto)}
          {uploads.map((upload, index) => (
            <UploadTile
              key={upload.uploadId}
              upload={upload}
              position={photoIds.length + index + 1}
              isActive={upload === activeUpload}
              onRetry={() => retryUpload(upload)}
              onRemove={() => removeUpload(upload)}
            />
          ))}
        </PhotoTileGrid>
      )}
      {Array.from(uploadErrorMessages, message => (
        <Notice key={message} isError icon="alert-circle" message={message} />
      ))}
      {pickFailure && (
        <Notice
          isError
          icon="alert-circle"
          message={t(`posting.photos.${pickFailure}`, { count: maxCount })}
        />
      )}
      <ActionRow
        actions={[
          {
            icon: 'camera-outline',
            label: t('posting.photos.camera'),
            onPress: () => pickPhotos('camera'),
          },
          {
            icon: 'images-outline',
            label: t('posting.photos.gallery'),
            onPress: () => pickPhotos('gallery'),
          },
        ]}
      />
    </Field>
  );
}
