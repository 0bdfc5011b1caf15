import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createId } from '@/domain/ids';
import { getLocalDate } from '@/domain/time';
import { ApiError } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';
import { mutationDiscarded, writeQueued } from '@/redux/cache/cacheSlice';
import { selectHasRecord } from '@/redux/cache/recordLookup';
import type { AppThunk, RootState } from '@/app/store';

export const MAX_TURN_COUNT = 20;

export type AssistantReply = Schemas['AssistantReply'];
export type AssistantCard = AssistantReply['cards'][number];
export type AssistantQuery = AssistantReply['queries'][number];
export type CardStatus = 'open' | 'saved' | 'dismissed';

/** What a before-and-after card showed. Its dates are absolute, so that it can be compared on a later day. */
export interface ChangeSnapshot {
  recordId: string;
  /** Keeps the card on one occurrence of a repeating record. */
  occurrenceKey?: string;
  title: string;
  before: string;
  after: string;
  recipients: string;
  /** The mutation that Confirm queued. */
  mutationId?: string;
}

export interface Turn {
  id: string;
  message: string;
  /** Null while the request is running, which only the last turn's can be. */
  reply: AssistantReply | null;
}

export interface AssistantState {
  turns: Turn[];
  /** By card id. A card without an entry is open. */
  cardStatuses: Record<string, CardStatus>;
  /** By card id: when the user asked for the card. An amendment keeps it. */
  requestTimes: Record<string, number>;
  /** By card id: the change as it was first shown, or as it was confirmed. */
  changeSnapshots: Record<string, ChangeSnapshot>;
  typedText: string;
  errorCode: string | null;
}

const initialState: AssistantState = {
  turns: [],
  cardStatuses: {},
  requestTimes: {},
  changeSnapshots: {},
  typedText: '',
  errorCode: null,
};

export const assistantSlice = createSlice({
  name: 'assistant',
  initialState,
  reducers: {
    textTyped(state, action: PayloadAction<string>) {
      state.typedText = action.payload;
    },
    messageSent(state, action: PayloadAction<Omit<Turn, 'reply'>>) {
      state.turns.push({ ...action.payload, reply: null });
      state.errorCode = null;
    },
    replyReceived(
      state,
      action: PayloadAction<{
        id: string;
        reply: AssistantReply;
        requestedAt: number;
      }>,
    ) {
      const { id, reply, requestedAt } = action.payload;
      const turn = state.turns.at(-1);
      if (turn?.id !== id) {
        return;
      }
      for (const card of reply.cards) {
        state.requestTimes[card.id] ??= requestedAt;
      }
      // An amended card moves to the end of the conversation.
      for (const { reply: earlierReply } of state.turns) {
        if (earlierReply?.cards.some(card => hasCard(reply, card.id))) {
          earlierReply.cards = earlierReply.cards.filter(
            card => !hasCard(reply, card.id),
          );
        }
      }
      if (reply.dismissed_card_id) {
        state.cardStatuses[reply.dismissed_card_id] = 'dismissed';
      }
      turn.reply = reply;
      state.turns = state.turns.slice(-MAX_TURN_COUNT);
    },
    messageFailed(
      state,
      action: PayloadAction<{ id: string; errorCode: string }>,
    ) {
      if (state.turns.at(-1)?.id === action.payload.id) {
        withdrawPendingMessage(state);
        state.errorCode = action.payload.errorCode;
      }
    },
    cardChanged(state, { payload }: PayloadAction<AssistantCard>) {
      const card = listCards(state).find(({ id }) => id === payload.id);
      if (card) {
        Object.assign(card, payload);
      }
    },
    snapshotTaken(
      state,
      { payload }: PayloadAction<{ cardId: string; snapshot: ChangeSnapshot }>,
    ) {
      state.changeSnapshots[payload.cardId] = payload.snapshot;
    },
    cardSaved(state, action: PayloadAction<string>) {
      state.cardStatuses[action.payload] = 'saved';
    },
    cardDismissed(state, action: PayloadAction<string>) {
      state.cardStatuses[action.payload] = 'dismissed';
    },
    cardRestored(state, action: PayloadAction<string>) {
      delete state.cardStatuses[action.payload];
    },
    conversationCleared: ({ typedText }) => ({ ...initialState, typedText }),
    conversationDeleted: () => initialState,
    conversationRestored(state, action: PayloadAction<AssistantState>) {
      Object.assign(state, action.payload, { errorCode: null });
      withdrawPendingMessage(state);
    },
  },
  extraReducers: builder =>
    builder
      // This covers Confirm and the editor's Save, and keeps the card closed if its record is deleted later.
      .addCase(writeQueued, (state, { payload: { write } }) => {
        const recordId = write.changes[0]?.id;
        const card = listCards(state).find(({ id }) => id === recordId);
        if (card) {
          state.cardStatuses[card.id] = 'saved';
        }
      })
      .addCase(mutationDiscarded, (state, { payload: mutationId }) => {
        for (const [cardId, snapshot] of Object.entries(
          state.changeSnapshots,
        )) {
          if (snapshot.mutationId === mutationId) {
            state.cardStatuses[cardId] = 'dismissed';
          }
        }
      }),
});

const { conversationRestored, messageFailed, messageSent, replyReceived } =
  assistantSlice.actions;
export const {
  cardChanged,
  cardDismissed,
  cardRestored,
  cardSaved,
  conversationCleared,
  conversationDeleted,
  snapshotTaken,
  textTyped,
} = assistantSlice.actions;

/** Moves a message that has no reply back to the text field. */
function withdrawPendingMessage(state: AssistantState): void {
  const turn = state.turns.at(-1);
  if (turn?.reply === null) {
    state.turns = state.turns.slice(0, -1);
    state.typedText = `${turn.message} ${state.typedText}`.trim();
  }
}

function hasCard(reply: AssistantReply, cardId: string): boolean {
  return reply.cards.some(card => card.id === cardId);
}

function listCards({ turns }: AssistantState): AssistantCard[] {
  return turns.flatMap(turn => turn.reply?.cards ?? []);
}

export function selectCardStatus(state: RootState, cardId: string): CardStatus {
  return state.assistant.cardStatuses[cardId] ?? 'open';
}

/** Also true for a card that was stored without a request time. */
export function selectIsCardFromEarlierDay(
  state: RootState,
  cardId: string,
  now: number,
): boolean {
  return (
    getLocalDate(state.assistant.requestTimes[cardId] ?? 0) < getLocalDate(now)
  );
}

/** Returns the card that the next message can amend. "It" and "that" mean only the latest reply with cards. */
export function selectOpenCard(state: RootState): AssistantCard | undefined {
  const latestCards = state.assistant.turns
    .map(turn => turn.reply?.cards ?? [])
    .filter(cards => cards.length > 0)
    .at(-1);
  return latestCards
    ?.filter(card => selectCardStatus(state, card.id) === 'open')
    .at(-1);
}

export function selectIsAwaitingReply(state: RootState): boolean {
  return state.assistant.turns.at(-1)?.reply === null;
}

/** Closes each card whose record exists: the process can end between storing a write and the card's status. */
export function restoreConversation(conversation: AssistantState): AppThunk {
  return (dispatch, getState) => {
    const cardStatuses = { ...conversation.cardStatuses };
    for (const { id } of listCards(conversation)) {
      if (selectHasRecord(getState(), id)) {
        cardStatuses[id] = 'saved';
      }
    }
    dispatch(conversationRestored({ ...conversation, cardStatuses }));
  };
}

/** After a failure, `message` is back in the text field. */
export function sendMessage(message: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, platform }) => {
    const state = getState();
    if (selectIsAwaitingReply(state)) {
      return;
    }
    const id = createId();
    const requestedAt = platform.clock.now();
    const previousReply = state.assistant.turns.at(-1)?.reply;
    const body = {
      message,
      open_card: selectOpenCard(state),
      open_question: previousReply?.question,
      previous_query: previousReply?.queries.at(-1),
      locale: platform.device.locale,
      time_zone: platform.device.getTimeZone(),
    };
    dispatch(messageSent({ id, message }));
    try {
      const reply = await api.call('post', '/ai/assistant', { body });
      dispatch(replyReceived({ id, reply, requestedAt }));
    } catch (error) {
      const errorCode = error instanceof ApiError ? error.code : 'unknown';
      dispatch(messageFailed({ id, errorCode }));
    }
  };
}

/** Dispatches `createRecord` only while the card is open, so that a second tap writes nothing. */
export function confirmCard(cardId: string, createRecord: AppThunk): AppThunk {
  return (dispatch, getState) => {
    if (selectCardStatus(getState(), cardId) === 'open') {
      dispatch(createRecord);
    }
  };
}
