import type { ImagePicker } from '@/platform/images';

/** Set this key of `localStorage` to any value to try a denied permission. */
const DENIAL_KEY = 'deniesPhotos';

function chooseFiles(allowsMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {
    type: 'file',
    accept: 'image/*',
    multiple: allowsMultiple,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const imagePicker: ImagePicker = {
  async pickImages(origin, maxCount) {
    if (localStorage.getItem(DENIAL_KEY)) {
      return { uris: [], failure: 'permission_denied' };
    }
    const files = await chooseFiles(origin === 'library' && maxCount > 1);
    return { uris: files.map(file => URL.createObjectURL(file)) };
  },
  openPermissionSettings: async () => localStorage.removeItem(DENIAL_KEY),
};
