import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { PhotoAdapter } from '../types';
import { requestCameraAccess } from './permissions';
import { MAX_PHOTO_DIMENSION, resizePhoto } from './resizePhoto';

/** With a maximum size, the picker redraws a large photo upright. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_DIMENSION,
  maxHeight: MAX_PHOTO_DIMENSION,
};

export const photos: PhotoAdapter = {
  async pickPhotos(source, maxCount) {
    // On iOS the picker skips this check and shows a black viewfinder after a refusal.
    if (source === 'camera' && !(await requestCameraAccess())) {
      return { status: 'permissionDenied' };
    }
    const { errorCode, assets = [] } = await (source === 'camera'
      ? launchCamera(PICKER_OPTIONS)
      : launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount }));
    if (errorCode) {
      return {
        status: errorCode === 'permission' ? 'permissionDenied' : 'unavailable',
      };
    }
    const pickedPhotos = assets.flatMap(({ uri }) => (uri ? [{ uri }] : []));
    // Older Android pickers ignore `selectionLimit`.
    return { status: 'picked', photos: pickedPhotos.slice(0, maxCount) };
  },
  resizePhoto,
};
