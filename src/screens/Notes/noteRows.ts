import { joinNoteText, type Note } from '@/domain/notes/content';
import type { Schemas } from '@/services/api/types';

interface NoteRow {
  note: Note;
  matchingLine?: string;
}

interface NoteFilter {
  matchesNote(note: Note): boolean;
}

/** Returns the notes that pass `filters`: in the order of `searchResults`, or else the pinned ones first. */
export function listNoteRows(
  notes: Note[],
  pinsByNoteId: Map<string, unknown>,
  filters: NoteFilter[],
  searchResults?: Schemas['NoteSearchResult'][],
): (NoteRow | string)[] {
  const filteredNotes = filters.reduce(
    (remainingNotes, filter) => remainingNotes.filter(filter.matchesNote),
    notes,
  );
  return searchResults
    ? listSearchRows(filteredNotes, searchResults)
    : listPinnedFirst(filteredNotes, note => pinsByNoteId.has(note.id));
}

function listSearchRows(
  notes: Note[],
  results: Schemas['NoteSearchResult'][],
): (NoteRow | string)[] {
  const notesById = new Map(notes.map(note => [note.id, note]));
  const listRows = (isConfident: boolean) =>
    results.flatMap(result => {
      const note = notesById.get(result.note_id);
      return note && result.is_confident === isConfident
        ? [buildSearchRow(note, result.line)]
        : [];
    });
  const [confidentRows, weakRows] = [listRows(true), listRows(false)];
  const weakTitle =
    confidentRows.length > 0
      ? 'Possibly related'
      : 'No close matches · possibly related';
  return weakRows.length > 0
    ? [...confidentRows, weakTitle, ...weakRows]
    : confidentRows;
}

/** Leaves out a `line` that has been edited since the search. */
function buildSearchRow(note: Note, line: string): NoteRow {
  return joinNoteText(note).includes(line)
    ? { note, matchingLine: line }
    : { note };
}

function listPinnedFirst(
  notes: Note[],
  isPinned: (note: Note) => boolean,
): NoteRow[] {
  return [
    ...notes.filter(isPinned),
    ...notes.filter(note => !isPinned(note)),
  ].map(note => ({ note }));
}
