import type { EntityRecord, Schemas } from '@/services/api/types';
import { hasSameJson } from '../collections';

export type Note = EntityRecord<'notes'>;
export type NoteContent = Schemas['NoteContent'];
export type NoteVersion = Schemas['NoteVersionRecord'];
export type ChecklistItem = Schemas['ChecklistItem'];

export const NOTE_LIMITS = {
  titleLength: 200,
  bodyLength: 50_000,
  itemLength: 300,
  itemCount: 200,
  imageCount: 20,
};

export type NoteLimit = keyof typeof NOTE_LIMITS;

export const TRASH_RETENTION_DAYS = 30;

export const EMPTY_CONTENT: NoteContent = {
  title: '',
  body: '',
  checklist: [],
  image_ids: [],
};

export function pickContent({
  title,
  body,
  checklist,
  image_ids,
}: NoteContent): NoteContent {
  return { title, body, checklist, image_ids };
}

export function joinNoteText({ title, body, checklist }: NoteContent): string {
  return [title, body, ...checklist.map(item => item.text)].join('\n');
}

export function isBlankContent(content: NoteContent): boolean {
  return joinNoteText(content).trim() === '' && content.image_ids.length === 0;
}

export function findExceededLimit({
  title = '',
  body = '',
  checklist = [],
  image_ids = [],
}: Partial<NoteContent>): NoteLimit | undefined {
  const sizes: [NoteLimit, number][] = [
    ['titleLength', title.length],
    ['bodyLength', body.length],
    ['itemLength', Math.max(...checklist.map(item => item.text.length))],
    ['itemCount', checklist.length],
    ['imageCount', image_ids.length],
  ];
  return sizes.find(([limit, size]) => size > NOTE_LIMITS[limit])?.[0];
}

export function isSameContent(
  first: NoteContent,
  second: NoteContent,
): boolean {
  return hasSameJson(first, second);
}

/** Removes NUL, which pasted text can contain, and the lone surrogate of an emoji that a keyboard has half deleted. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(
    /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\uD800-\uDFFF]/g,
    match => (match.length === 2 ? match : ''),
  );
}
