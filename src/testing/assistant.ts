import type { AppStore } from '@/app/store';
import { createId } from '@/domain/ids';
import { EMPTY_CONTENT } from '@/domain/notes/content';
import {
  assistantSlice,
  type AssistantCard,
  type AssistantReply,
} from '@/redux/assistant/assistant';
import type { Schemas } from '@/services/api/types';
import { TEST_NOW } from './store';

export const CARD: AssistantCard = {
  ...EMPTY_CONTENT,
  kind: 'note',
  id: createId(),
  title: 'Gate code',
};

export function buildReply(
  fields: Partial<AssistantReply> = {},
): AssistantReply {
  return {
    text: '',
    intents: [],
    cards: [],
    queries: [],
    question: null,
    examples: [],
    dismissed_card_id: null,
    ...fields,
  };
}

export function receiveReply(
  store: AppStore,
  fields: Partial<AssistantReply>,
  requestedAt = TEST_NOW,
): void {
  const { messageSent, replyReceived } = assistantSlice.actions;
  const id = createId();
  store.dispatch(messageSent({ id, message: 'A request' }));
  store.dispatch(replyReceived({ id, reply: buildReply(fields), requestedAt }));
}

export function buildChangeCard(
  fields: Partial<Schemas['ChangeCard']> &
    Pick<Schemas['ChangeCard'], 'action' | 'target_kind' | 'target_id'>,
): Schemas['ChangeCard'] {
  return {
    kind: 'change',
    id: createId(),
    target_name: 'Name on the server',
    date: null,
    hours: null,
    new_date: null,
    new_time: null,
    new_end_time: null,
    shift_minutes: null,
    amount: null,
    ...fields,
  };
}

export function buildAgendaQuery(
  fields: Partial<Schemas['AgendaQuery']>,
): Schemas['AgendaQuery'] {
  return {
    kind: 'agenda',
    period: null,
    item_kind: null,
    search_text: null,
    is_overdue_only: false,
    hours: null,
    position: null,
    is_to_do_list: false,
    ...fields,
  };
}
