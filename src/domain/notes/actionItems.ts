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
  const candidates = decisions
    .filter(({ sentence }) => !suggestionsByText.has(sentence))
    .flatMap(decision =>
      items
        .filter(
          item => item.title.toLowerCase() === decision.title.toLowerCase(),
        )
        .map(item => ({ item, decision })),
    );
  const closestFirst = sortByNumber(
    candidates,
    ({ item, decision }) =>
      -countSharedWords(item.text, decision.sentence ?? ''),
  );
  for (const { item, decision } of closestFirst) {
    if (!items.some(other => other.decision === decision)) {
      item.decision ??= decision;
    }
  }
  return items.filter(({ decision }) => decision?.state !== 'dismissed');
}

function countSharedWords(text: string, otherText: string): number {
  const otherWords = new Set(listWords(otherText));
  return listWords(text).filter(word => otherWords.has(word)).length;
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
