import { createStore, del, get, keys, set } from 'idb-keyval';
import type { ImageStore } from '@/platform/images';

const database = createStore('images', 'files');

export const imageStore: ImageStore = {
  async saveImage(key, sourceUri, maxSize) {
    const bitmap = await createImageBitmap(
      await (await fetch(sourceUri)).blob(),
    );
    const scale = Math.min(1, maxSize / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.ceil(bitmap.width * scale),
      Math.ceil(bitmap.height * scale),
    );
    canvas
      .getContext('2d')
      ?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    await set(
      key,
      await canvas.convertToBlob({ type: 'image/jpeg' }),
      database,
    );
  },
  async findImage(key) {
    const blob = await get<Blob>(key, database);
    return blob ? { uri: URL.createObjectURL(blob), formPart: blob } : null;
  },
  listImageKeys: () => keys<string>(database),
  deleteImage: key => del(key, database),
  // The preview's ImageView has no cache of its own.
  async clearDownloadCache() {},
};
