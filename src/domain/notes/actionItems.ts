import type { EntityRecord, Schemas } from '@/services/api/types';
import { sortByNumber } from '../collections';
import { createId } from '../ids';

type Suggestion = Schemas['ActionItemSuggestion'];

export type ActionItemDecision = EntityRecord<'action_item_decisions'>;

export interface ActionItem extends Suggestion {
  /** The conversion to a reminder. Undefined while the item is offered. */
  decision?: ActionItemDecision;
}

/** Returns a conversion to `reminderId`, or a dismissal if that is null. */
export function buildDecision(
  noteId: string,
  { title, text }: Suggestion,
  reminderId: string | null,
): ActionItemDecision {
  return {
    id: createId(),
    note_id: noteId,
    title,
    sentence: text,
    state: reminderId ? 'converted' : 'dismissed',
    reminder_id: reminderId,
  };
}

/** Leaves out dismissed items. A decision whose sentence has been edited goes to the most similar one with its title. */
export function applyDecisions(
  suggestions: Suggestion[],
  decisions: ActionItemDecision[],
): ActionItem[] {
  const suggestionsByText = new Map<string | null, Suggestion>(
    suggestions.map(suggestion => [suggestion.text, suggestion]),
  );
  const items = [...suggestionsByText.values()].map(suggestion => ({
    ...suggestion,
    decision: decisions.find(({ sentence }) => sentence === suggestion.text),
  }));
  for (const decision of decisions) {
    const editedItem =
      !suggestionsByText.has(decision.sentence) &&
      findEditedItem(items, decision);
    if (editedItem) {
      editedItem.decision = decision;
    }
  }
  return items.filter(({ decision }) => decision?.state !== 'dismissed');
}

function findEditedItem(
  items: ActionItem[],
  { title, sentence }: ActionItemDecision,
): ActionItem | undefined {
  const words = new Set(listWords(sentence ?? ''));
  return sortByNumber(
    items.filter(
      item =>
        !item.decision && item.title.toLowerCase() === title.toLowerCase(),
    ),
    item => -listWords(item.text).filter(word => words.has(word)).length,
  )[0];
}

function listWords(text: string): string[] {
  return text.toLowerCase().match(/\w+/g) ?? [];
}

/** Splits `text` so that the parts at odd indexes are the `sentences` that it contains, in their order. */
export function splitAtSentences(text: string, sentences: string[]): string[] {
  const parts: string[] = [];
  let offset = 0;
  for (const sentence of sentences) {
    const start = text.indexOf(sentence, offset);
    if (start >= 0) {
      parts.push(text.slice(offset, start), sentence);
      offset = start + sentence.length;
    }
  }
  return [...parts, text.slice(offset)];
}
