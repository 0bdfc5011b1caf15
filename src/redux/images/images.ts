import { createId } from '@/domain/ids';
import { buildRequest } from '@/services/api/requests';
import type { AppThunk, RootState } from '@/app/store';
import { listCreatedIds } from '@/redux/sync/dependencies';
import { queueWrite, selectMutationsWithErrors } from '@/redux/sync/writeQueue';
import { findUpload, type Mutation } from '@/redux/sync/writes';

const MAX_IMAGE_SIZE = 2048;

/** Returns the key in the image store, which can hold the unsent images of several accounts. */
export function getImageKey(userId: string, imageId: string): string {
  return `${userId}_${imageId}`;
}

/** Stores a resized copy of `sourceUri`, queues its upload and returns the id for a record to reference. */
export function addImage(
  userId: string,
  sourceUri: string,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { platform }) => {
    const imageId = createId();
    const imageKey = getImageKey(userId, imageId);
    await platform.imageStore.saveImage(imageKey, sourceUri, MAX_IMAGE_SIZE);
    const request = buildRequest('put', '/images/{image_id}', {
      path: { image_id: imageId },
    });
    dispatch(
      queueWrite({
        label: 'Photo',
        request: { ...request, imageKey },
        changes: [],
        createdIds: [imageId],
      }),
    );
    return imageId;
  };
}

/** Returns the first rejected or failed upload of one of `imageIds`. */
export function selectFailedUpload(
  state: RootState,
  imageIds: string[],
): Mutation | undefined {
  return selectMutationsWithErrors(state).find(mutation =>
    listCreatedIds(mutation).some(id => imageIds.includes(id)),
  );
}

/** Deletes the stored images of `userId` that no write in the queue needs. */
export function deleteUnqueuedImages(userId: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { platform: { imageStore } }) => {
    const keys = await imageStore.listImageKeys();
    const queuedKeys = getState().cache.mutations.map(
      mutation => findUpload(mutation)?.imageKey,
    );
    await Promise.all(
      keys
        .filter(key => key.startsWith(userId) && !queuedKeys.includes(key))
        .map(key => imageStore.deleteImage(key)),
    );
  };
}
