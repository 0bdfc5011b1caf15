import {
  findExceededLimit,
  joinNoteText,
  NOTE_LIMITS,
  TRASH_RETENTION_DAYS,
  type Note,
  type NoteContent,
  type NoteLimit,
} from '@/domain/notes/content';
import { DAY_MS, getLocalDate, MINUTE_MS } from '@/domain/time';
import type { Schemas } from '@/services/api/types';
import { formatDateInSentence, formatTime } from './dates';
import { localeSettings } from './locale';
import { formatCount, joinDetails } from './phrases';
import { filterByQuery, findMatchingLine } from './search';

const PREVIEW_LENGTH = 300;
const PREVIEW_ITEM_COUNT = 8;
const LIMIT_NOUNS: Record<NoteLimit, [subject: string, unit: string]> = {
  titleLength: ['A title', 'characters'],
  bodyLength: ['A note', 'characters'],
  itemLength: ['An item', 'characters'],
  itemCount: ['A checklist', 'items'],
  imageCount: ['A note', 'photos'],
};

/** Cuts between words where possible, because a part of a link would open another page. */
export function truncatePreview(text: string): string {
  return text.length > PREVIEW_LENGTH
    ? `${text.slice(0, PREVIEW_LENGTH).replace(/\s\S*$/, '')} …`
    : text;
}

/** A note without a title is named by its first line, which the preview then leaves out. */
export function summarizeNote({ title, body, checklist }: NoteContent): {
  title: string;
  bodyPreview: string;
  /** The start of the body, or else the first open items. */
  preview: string;
} {
  const openItemTexts = checklist
    .filter(item => !item.is_done && item.text.trim())
    .slice(0, PREVIEW_ITEM_COUNT)
    .map(item => item.text);
  const [firstLine, ...otherLines] = [
    title,
    ...truncatePreview(body.trimStart()).split('\n'),
  ]
    .map(line => line.trim())
    .filter(Boolean);
  return {
    title: firstLine ?? (checklist.length > 0 ? 'Checklist' : 'Untitled note'),
    bodyPreview: otherLines.join('\n'),
    preview:
      otherLines.join('\n').replace(/([.!?])\n/g, '$1 ') ||
      openItemTexts.join(', '),
  };
}

export function getPersonName(
  person: Schemas['NotePerson'] | null | undefined,
): string {
  return person?.name ?? 'Someone';
}

export function findMemberName(note: Note, userId: string | null): string {
  return getPersonName(
    [note.owner, ...note.collaborators].find(({ id }) => id === userId),
  );
}

/** Names the owner of someone else's note, and otherwise the collaborators: "Priya" or "2 people". */
export function describeMembers(
  { owner, collaborators }: Note,
  userId: string,
): string {
  const people = owner.id === userId ? collaborators : [owner];
  return people.length === 1
    ? getPersonName(people[0])
    : `${people.length} people`;
}

/** Returns "shared by Priya", "shared with Priya" or "shared with 2 people", or null for a private note. */
export function describeSharing(note: Note, userId: string): string | null {
  const preposition = note.owner.id === userId ? 'with' : 'by';
  return note.collaborators.length > 0
    ? `shared ${preposition} ${describeMembers(note, userId)}`
    : null;
}

/** Returns "just now", today's time, "yesterday" or the date. */
export function formatEditTime(isoInstant: string, now: number): string {
  const instant = Date.parse(isoInstant);
  if (now - instant < MINUTE_MS) {
    return 'just now';
  }
  const [date, today] = [getLocalDate(instant), getLocalDate(now)];
  return date === today
    ? formatTime(instant)
    : formatDateInSentence(date, today);
}

export function formatTrashExpiry(deletedAt: string, now: number): string {
  const elapsedDays = Math.max(
    0,
    Math.floor((now - Date.parse(deletedAt)) / DAY_MS),
  );
  return `${formatCount(Math.max(1, TRASH_RETENTION_DAYS - elapsedDays), 'day')} left`;
}

export function searchNotesByKeyword(
  notes: Note[],
  query: string,
): Schemas['NoteSearchResult'][] {
  return filterByQuery(notes, query, joinNoteText).map(note => ({
    note_id: note.id,
    line: findMatchingLine(joinNoteText(note), query) ?? '',
    is_confident: true,
  }));
}

/** Adds, as weak matches, what only the device finds: a part of a word, or text that has not synced yet. */
export function addKeywordResults(
  serverResults: Schemas['NoteSearchResult'][],
  keywordResults: Schemas['NoteSearchResult'][],
): Schemas['NoteSearchResult'][] {
  const listedIds = new Set(serverResults.map(result => result.note_id));
  return [
    ...serverResults,
    ...keywordResults
      .filter(result => !listedIds.has(result.note_id))
      .map(result => ({ ...result, is_confident: false })),
  ];
}

export function describeSearchFailure(isServerReachable: boolean): string {
  return isServerReachable
    ? 'Finding notes by meaning isn’t available right now.'
    : 'Finding notes by meaning needs a connection.';
}

export function describeSearchResults(
  results: Schemas['NoteSearchResult'][],
  query: string,
): string {
  const confidentCount = results.filter(result => result.is_confident).length;
  const weakCount = results.length - confidentCount;
  if (results.length === 0) {
    return `I found no notes for “${query}”.`;
  }
  if (confidentCount === 0) {
    return `I found no close match for “${query}”, but ${formatCount(weakCount, 'note')} may be related.`;
  }
  const weakText =
    weakCount > 0 ? `, and ${weakCount} more that may be related` : '';
  return `I found ${formatCount(confidentCount, 'note')} for “${query}”${weakText}.`;
}

export function describeSize({
  body,
  checklist,
  image_ids,
}: NoteContent): string {
  return joinDetails(
    formatCount(body.match(/\S+/g)?.length ?? 0, 'word'),
    checklist.length > 0 && formatCount(checklist.length, 'item'),
    image_ids.length > 0 && formatCount(image_ids.length, 'photo'),
  );
}

export function formatNoteAsText({
  title,
  body,
  checklist,
}: NoteContent): string {
  const itemLines = checklist
    .filter(item => item.text.trim())
    .map(item => `${item.is_done ? '☑' : '☐'} ${item.text}`);
  return [title.trim(), body.trim(), itemLines.join('\n')]
    .filter(Boolean)
    .join('\n\n');
}

export function describeLimit(limit: NoteLimit): string {
  const [subject, unit] = LIMIT_NOUNS[limit];
  return `${subject} holds up to ${NOTE_LIMITS[limit].toLocaleString(localeSettings.locale)} ${unit}.`;
}

export function findLimitMessage(
  fields: Partial<NoteContent>,
): string | undefined {
  const limit = findExceededLimit(fields);
  return limit && `That wasn’t added. ${describeLimit(limit)}`;
}
