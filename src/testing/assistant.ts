import { createId } from '@/domain/ids';
import { EMPTY_CONTENT } from '@/domain/notes/content';
import type {
  AssistantCard,
  AssistantReply,
} from '@/redux/assistant/assistant';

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
