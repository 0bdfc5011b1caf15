import type { KeyValueStorage } from '@/platform/storage';
import { connectionChanged } from '@/redux/sync/connectionSlice';
import {
  conversationDeleted,
  restoreConversation,
  type AssistantState,
} from './assistant';
import type { AppStore, AppThunk } from '@/app/store';

const KEY_PREFIX = 'conversation:';
const FORMAT_VERSION = 2;

function getStorageKey(userId: string, version = FORMAT_VERSION): string {
  return `${KEY_PREFIX}${userId}:v${version}`;
}

/** Cards and unsent text stay. The queries of version 1 have other fields, so their answers are dropped. */
function upgradeConversation(conversation: AssistantState): AssistantState {
  const turns = conversation.turns
    .filter(({ reply }) => !reply?.queries.length || reply.cards.length > 0)
    .map(turn => ({
      ...turn,
      reply: turn.reply && { ...turn.reply, queries: [] },
    }));
  return { ...conversation, turns, changeSnapshots: {} };
}

/** Requires the account's cache to be loaded. */
export function loadConversation(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform: { storage } }) => {
    const entries = new Map(await storage.readEntries(KEY_PREFIX + userId));
    const json = entries.get(getStorageKey(userId));
    const releasedJson = entries.get(getStorageKey(userId, 1));
    if (json) {
      dispatch(restoreConversation(JSON.parse(json)));
    } else if (releasedJson) {
      dispatch(
        restoreConversation(upgradeConversation(JSON.parse(releasedJson))),
      );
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
