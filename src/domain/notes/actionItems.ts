import type { EntityRecord, Schemas } from '@/services/api/types';

export type ActionItemDecision = EntityRecord<'action_item_decisions'>;

export interface ActionItem extends Readonly<Schemas['ActionItemSuggestion']> {
  /** The reminder that the item was converted to, or null while it is offered. */
  reminderId: string | null;
}

/** Leaves out dismissed items. A decision is matched by title, so it outlasts a change of the date. */
export function applyDecisions(
  suggestions: Schemas['ActionItemSuggestion'][],
  decisions: ActionItemDecision[],
): ActionItem[] {
  const decisionsByTitle = new Map(
    decisions.map(decision => [decision.title.toLowerCase(), decision]),
  );
  const suggestionsByText = new Map(
    suggestions.map(suggestion => [suggestion.text, suggestion]),
  );
  return [...suggestionsByText.values()].flatMap(suggestion => {
    const decision = decisionsByTitle.get(suggestion.title.toLowerCase());
    return decision?.state === 'dismissed'
      ? []
      : [{ ...suggestion, reminderId: decision?.reminder_id ?? null }];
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
