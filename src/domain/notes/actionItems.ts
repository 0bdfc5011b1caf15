import type { EntityRecord, Schemas } from '@/services/api/types';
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

/** Leaves out dismissed items. A decision whose sentence has been edited is matched by its title. */
export function applyDecisions(
  suggestions: Suggestion[],
  decisions: ActionItemDecision[],
): ActionItem[] {
  const suggestionsByText = new Map<string | null, Suggestion>(
    suggestions.map(suggestion => [suggestion.text, suggestion]),
  );
  return [...suggestionsByText.values()].flatMap(suggestion => {
    const decision =
      decisions.find(({ sentence }) => sentence === suggestion.text) ??
      decisions.find(
        ({ sentence, title }) =>
          !suggestionsByText.has(sentence) &&
          title.toLowerCase() === suggestion.title.toLowerCase(),
      );
    return decision?.state === 'dismissed' ? [] : [{ ...suggestion, decision }];
  });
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
