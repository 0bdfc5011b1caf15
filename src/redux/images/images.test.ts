import { ApiClient } from '@/services/api/ApiClient';
import { MemoryImageStore } from '@/testing/MemoryImageStore';
import { rejectFirstMutation } from '@/testing/store';
import {
  addImage,
  deleteUnqueuedImages,
  getImageKey,
  selectFailedUpload,
} from './images';
import { createStore, type AppStore, type ThunkServices } from '@/app/store';

let imageStore: MemoryImageStore;
let store: AppStore;

beforeEach(() => {
  imageStore = new MemoryImageStore();
  store = createStore({ platform: { imageStore } } as unknown as ThunkServices);
});

test('an image that waits for its upload is kept', async () => {
  const imageId = await store.dispatch(addImage('maya', 'file:///photo.jpg'));

  await store.dispatch(deleteUnqueuedImages('maya'));

  expect(await imageStore.listImageKeys()).toEqual([
    getImageKey('maya', imageId),
  ]);
});

test('only the uploaded images of the given account are deleted', async () => {
  await imageStore.saveImage(getImageKey('maya', 'a'), 'file:///a.jpg');
  await imageStore.saveImage(getImageKey('jonas', 'b'), 'file:///b.jpg');

  await store.dispatch(deleteUnqueuedImages('maya'));

  expect(await imageStore.listImageKeys()).toEqual([getImageKey('jonas', 'b')]);
});

test('the upload of a lost file is rejected instead of blocking the queue', async () => {
  const api = new ApiClient('http://localhost', imageStore, () => {});

  await expect(
    api.sendRequest({ method: 'put', url: '/images/a', imageKey: 'lost' }),
  ).rejects.toMatchObject({ isRejection: true, code: 'invalid_image' });
});

test('a rejected upload is found by its image', async () => {
  const imageId = await store.dispatch(addImage('maya', 'file:///photo.jpg'));

  const mutationId = rejectFirstMutation(store);

  expect(selectFailedUpload(store.getState(), [imageId])?.id).toBe(mutationId);
});
