import type { DatePickerAdapter, PhotoAdapter } from '../../src/platform/types';

const MAX_PHOTO_EDGE_PIXELS = 1600;

function showInputDialog(
  attributes: Record<string, string>,
): Promise<string | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  const form = dialog.appendChild(
    Object.assign(document.createElement('form'), { method: 'dialog' }),
  );
  const input = Object.assign(
    document.createElement('input'),
    { required: true },
    attributes,
  );
  form.append(
    input,
    Object.assign(document.createElement('button'), {
      value: 'ok',
      textContent: 'OK',
    }),
  );
  dialog.showModal();
  return new Promise(resolve =>
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'ok' ? input.value : null);
    }),
  );
}

export const browserDatePicker: DatePickerAdapter = {
  pickDate: ({ value, minDate = '', maxDate = '' }) =>
    showInputDialog({ type: 'date', value, min: minDate, max: maxDate }),
  pickTime: ({ value }) => showInputDialog({ type: 'time', value }),
  Host: () => null,
};

export const browserPhotos: PhotoAdapter = {
  pickPhotos(_source, maxCount) {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: maxCount > 1,
    });
    return new Promise(resolve => {
      const resolveFiles = () =>
        resolve({
          status: 'picked',
          photos: Array.from(input.files ?? [], file => ({
            uri: URL.createObjectURL(file),
          })),
        });
      input.addEventListener('change', resolveFiles);
      input.addEventListener('cancel', resolveFiles);
      input.click();
    });
  },
  async resizePhoto({ uri }) {
    const image = Object.assign(document.createElement('img'), { src: uri });
    await image.decode();
    const scale = Math.min(
      1,
      MAX_PHOTO_EDGE_PIXELS / Math.max(image.width, image.height),
    );
    const canvas = Object.assign(document.createElement('canvas'), {
      width: image.width * scale,
      height: image.height * scale,
    });
    canvas
      .getContext('2d')
      ?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg').replace(/^.*,/, '');
  },
};
