import ImageResizer from '@bam.tech/react-native-image-resizer';
import { fetch } from 'expo/fetch';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photos } from '../../../src/platform/native/photos';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const ASSETS = [
  { uri: 'file:///1.heic' },
  { uri: 'file:///2.png' },
  { uri: 'file:///3.jpg' },
];

describe('pickPhotos', () => {
  it('resolves the photo taken with the camera', async () => {
    jest.mocked(launchCamera).mockResolvedValueOnce({ assets: [ASSETS[0]] });

    expect(await photos.pickPhotos('camera', 8)).toEqual({
      status: 'picked',
      photos: [ASSETS[0]],
    });
  });

  it('enforces maxCount when the picker ignores selectionLimit', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: ASSETS });

    expect(await photos.pickPhotos('gallery', 2)).toEqual({
      status: 'picked',
      photos: ASSETS.slice(0, 2),
    });
    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit: 2 }),
    );
  });

  it.each([
    [{ didCancel: true }, { status: 'picked', photos: [] }],
    [{ errorCode: 'permission' }, { status: 'permissionDenied' }],
    [{ errorCode: 'camera_unavailable' }, { status: 'unavailable' }],
    [{ errorCode: 'others' }, { status: 'unavailable' }],
  ] as const)(
    'maps the response %j to %j',
    async (response, expectedResult) => {
      jest.mocked(launchCamera).mockResolvedValueOnce(response);

      expect(await photos.pickPhotos('camera', 1)).toEqual(expectedResult);
    },
  );
});

describe('resizePhoto', () => {
  const RESIZED_URI = 'file:///cache/resized.jpg';
  const createResizedImage = ImageResizer.createResizedImage as jest.Mock;
  const fetchFile = fetch as jest.Mock;

  beforeEach(() => {
    createResizedImage.mockResolvedValue({ uri: RESIZED_URI });
    fetchFile.mockResolvedValue({
      ok: true,
      arrayBuffer: async () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0).buffer,
    });
  });

  it('resolves the base64 of the resized file', async () => {
    expect(await photos.resizePhoto(ASSETS[0])).toBe('/9j/4A==');
    expect(fetchFile).toHaveBeenCalledWith(RESIZED_URI);
  });

  it('re-encodes to JPEG without metadata or upscaling', async () => {
    await photos.resizePhoto(ASSETS[0]);

    const [uri, , , format, , , , keepMeta, options] =
      createResizedImage.mock.calls[0];
    expect({ uri, format, keepMeta, ...options }).toMatchObject({
      uri: ASSETS[0].uri,
      format: 'JPEG',
      keepMeta: false,
      onlyScaleDown: true,
    });
  });

  it('rejects when the file is not an image', async () => {
    createResizedImage.mockRejectedValueOnce(
      new Error('Unable to load source image'),
    );

    await expect(photos.resizePhoto(ASSETS[0])).rejects.toThrow(
      'Unable to load',
    );
  });

  it('rejects when the resized file cannot be read', async () => {
    fetchFile.mockResolvedValueOnce({ ok: false, status: 404 });

    await expect(photos.resizePhoto(ASSETS[0])).rejects.toThrow('status 404');
  });
});
