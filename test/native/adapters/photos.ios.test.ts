import { launchCamera } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photos } from '../../../src/platform/native/photos';

it('does not open the camera when its permission is blocked', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(await photos.pickPhotos('camera', 1)).toEqual({
    status: 'permissionDenied',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});
