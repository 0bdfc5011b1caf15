import type { ImagePicker } from '@/platform/images';
import { chooseFiles } from './filePicker';

/** Set this key of `localStorage` to any value to try a denied permission. */
const DENIAL_KEY = 'deniesPhotos';

export const imagePicker: ImagePicker = {
  async pickImages(origin, maxCount) {
    if (localStorage.getItem(DENIAL_KEY)) {
      return { uris: [], failure: 'permission_denied' };
    }
    const files = await chooseFiles({
      accept: 'image/*',
      multiple: origin === 'library' && maxCount > 1,
    });
    return { uris: files.map(file => URL.createObjectURL(file)) };
  },
  openPermissionSettings: async () => localStorage.removeItem(DENIAL_KEY),
};
