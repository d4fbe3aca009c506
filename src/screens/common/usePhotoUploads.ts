import { useEffect, useEffectEvent, useState } from 'react';
import uuid from 'react-native-uuid';
import { AppError } from '../../domain/callables/AppError';
import { uploadPhotoContract } from '../../domain/photos/contracts';
import { MAX_PHOTO_BYTES } from '../../domain/photos/photo';
import { useRuntime } from '../../hooks/useRuntime';
import type { LocalPhoto } from '../../platform/types';
import { invokeCallable } from '../../services/callables';
import type { Runtime } from '../../stores/runtime';

const MAX_BASE64_LENGTH = 4 * Math.ceil(MAX_PHOTO_BYTES / 3);

export interface PhotoUpload {
  uploadId: string;
  photo: LocalPhoto;
  /** Null while the upload is queued or running. */
  error: Error | null;
}

async function uploadPhoto(
  { adapters, clients }: Runtime,
  { uploadId, photo }: PhotoUpload,
): Promise<string> {
  const base64 = await adapters.photos.resizePhoto(photo).catch(error => {
    throw new AppError('common.notAnImage', `resizePhoto failed: ${error}`);
  });
  if (base64.length > MAX_BASE64_LENGTH) {
    throw new AppError(
      'common.photoTooLarge',
      `base64 must have at most ${MAX_BASE64_LENGTH} characters, received ${base64.length}`,
    );
  }
  const { photoId } = await invokeCallable(clients, uploadPhotoContract, {
    uploadId,
    base64,
  });
  return photoId;
}

/** Uploads photos one at a time. An upload stays in `uploads` until it succeeds or is removed. */
export function usePhotoUploads(onUploaded: (photoId: string) => void) {
  const runtime = useRuntime();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const activeUpload = uploads.find(upload => !upload.error);

  function addUploads(photos: LocalPhoto[]) {
    const newUploads = photos.map(photo => ({
      uploadId: uuid.v4(),
      photo,
      error: null,
    }));
    setUploads(current => [...current, ...newUploads]);
  }

  function removeUpload(upload: PhotoUpload) {
    setUploads(current => current.filter(other => other !== upload));
  }

  /** Moves `upload` to the end of the queue, so that the running upload continues. */
  function retryUpload(upload: PhotoUpload) {
    removeUpload(upload);
    setUploads(current => [...current, { ...upload, error: null }]);
  }

  const completeUpload = useEffectEvent(
    (upload: PhotoUpload, photoId: string) => {
      onUploaded(photoId);
      removeUpload(upload);
    },
  );

  useEffect(() => {
    if (!activeUpload) {
      return;
    }
    let isCancelled = false;
    uploadPhoto(runtime, activeUpload).then(
      photoId => {
        if (!isCancelled) {
          completeUpload(activeUpload, photoId);
        }
      },
      error =>
        setUploads(current =>
          current.map(upload =>
            upload === activeUpload ? { ...upload, error } : upload,
          ),
        ),
    );
    return () => {
      isCancelled = true;
    };
  }, [runtime, activeUpload]);

  return { uploads, activeUpload, addUploads, removeUpload, retryUpload };
}
