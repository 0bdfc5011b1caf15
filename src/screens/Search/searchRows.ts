import type { Note } from '@/domain/notes/content';
import type { SearchKind, SearchMatches } from '@/redux/search/searchIndex';
import type { Schemas } from '@/services/api/types';

export const KIND_TITLES: Record<SearchKind, string> = {
  person: 'People',
  reminder: 'Reminders',
  task: 'Tasks',
  event: 'Events',
  habit: 'Habits',
  note: 'Notes',
  expense: 'Expenses',
  bill: 'Bills',
};

const PREVIEW_ROW_COUNT = 3;

export type MatchRow = {
  [Kind in SearchKind]: { kind: Kind; record: SearchMatches[Kind][number] };
}[SearchKind];

/** Ends a section that has more matches than it shows. */
export interface MoreRow {
  kind: SearchKind;
  matchCount: number;
}

/** Adds the notes that the server is confident about after those that contain the query's words. */
export function addNotesByMeaning(
  matches: SearchMatches,
  notes: Note[],
  results: Schemas['NoteSearchResult'][],
): SearchMatches {
  const relatedNotes = results
    .filter(({ is_confident }) => is_confident)
    .flatMap(({ note_id }) => notes.find(({ id }) => id === note_id) ?? []);
  return { ...matches, note: [...new Set([...matches.note, ...relatedNotes])] };
}

export function listMatchedKinds(
  matches: SearchMatches,
  firstKind?: SearchKind,
): SearchKind[] {
  const kinds = Object.keys(KIND_TITLES) as SearchKind[];
  return [
    ...kinds.filter(kind => kind === firstKind),
    ...kinds.filter(kind => kind !== firstKind),
  ].filter(kind => matches[kind].length > 0);
}

/** Returns each kind's title and rows. Among several kinds, each shows only its best matches. */
export function listSearchRows(
  matches: SearchMatches,
  kinds: SearchKind[],
): (MatchRow | MoreRow | string)[] {
  return kinds.flatMap(kind => {
    const matchCount = matches[kind].length;
    const isComplete =
      kinds.length === 1 || matchCount <= PREVIEW_ROW_COUNT + 1;
    const rows = matches[kind]
      .slice(0, isComplete ? matchCount : PREVIEW_ROW_COUNT)
      .map(record => ({ kind, record }) as MatchRow);
    return [
      KIND_TITLES[kind],
      ...rows,
      ...(isComplete ? [] : [{ kind, matchCount }]),
    ];
  });
}
