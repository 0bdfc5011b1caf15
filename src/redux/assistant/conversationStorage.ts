import type { KeyValueStorage } from '@/platform/storage';
import { connectionChanged } from '@/redux/sync/connectionSlice';
import { conversationDeleted, restoreConversation } from './assistant';
import type { AppStore, AppThunk } from '@/app/store';

const KEY_PREFIX = 'conversation:';
const FORMAT_VERSION = 1;

function getStorageKey(userId: string): string {
  return `${KEY_PREFIX}${userId}:v${FORMAT_VERSION}`;
}

/** Requires the account's cache to be loaded. */
export function loadConversation(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform: { storage } }) => {
    for (const [, json] of await storage.readEntries(getStorageKey(userId))) {
      dispatch(restoreConversation(JSON.parse(json)));
    }
  };
}

export function saveConversationOnChange(
  store: AppStore,
  storage: KeyValueStorage,
): void {
  let savedConversation = store.getState().assistant;
  store.subscribe(() => {
    const { assistant, session } = store.getState();
    if (session.userId && assistant !== savedConversation) {
      savedConversation = assistant;
      storage
        .writeEntries([
          [getStorageKey(session.userId), JSON.stringify(assistant)],
        ])
        .catch(() =>
          store.dispatch(connectionChanged({ hasStorageFailed: true })),
        );
    }
  });
}

export function deleteConversation(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { platform }) => {
    dispatch(conversationDeleted());
    return platform.storage.deleteEntries(KEY_PREFIX);
  };
}
