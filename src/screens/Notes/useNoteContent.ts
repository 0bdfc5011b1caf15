import { useCallback, useEffect, useState } from 'react';
import { showToast } from '@/components';
import {
  EMPTY_CONTENT,
  isBlankContent,
  NOTE_LIMITS,
  pickContent,
  type NoteContent,
} from '@/domain/notes/content';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { editNote } from '@/redux/notes/noteEdits';
import {
  createNote,
  moveNoteToTrash,
  noteSelectors,
} from '@/redux/notes/notes';
import { localeSettings } from '@/text/locale';

/** Applies the fields that `getFields` returns for the latest content. Returns false if they exceed a limit. */
export type ChangeContent = (
  getFields: (content: NoteContent) => Partial<NoteContent>,
) => boolean;

function findLimitMessage({
  title = '',
  body = '',
  checklist = [],
  image_ids = [],
}: Partial<NoteContent>): string | undefined {
  const { titleLength, bodyLength, itemLength, itemCount, imageCount } =
    NOTE_LIMITS;
  const checks = [
    [title.length, titleLength, 'A title', 'characters'],
    [body.length, bodyLength, 'A note', 'characters'],
    [
      Math.max(...checklist.map(item => item.text.length)),
      itemLength,
      'An item',
      'characters',
    ],
    [checklist.length, itemCount, 'A checklist', 'items'],
    [image_ids.length, imageCount, 'A note', 'photos'],
  ] as const;
  const [, limit, subject, unit] =
    checks.find(([size, maxSize]) => size > maxSize) ?? [];
  return (
    subject &&
    `That wasn’t added. ${subject} holds up to ${limit?.toLocaleString(localeSettings.locale)} ${unit}.`
  );
}

/** Returns an open note and the function that changes it. Given a `draft`, the first change creates the note. */
export function useNoteContent(
  noteId: string,
  draft: Partial<NoteContent> | undefined,
) {
  const { store } = useServices();
  const user = useUser();
  const note = useAppSelector(state => noteSelectors.selectById(state, noteId));
  const [isNew] = useState(Boolean(draft) && !note);
  const [unsavedContent, setUnsavedContent] = useState(
    isNew ? { ...EMPTY_CONTENT, ...draft } : undefined,
  );

  const changeContent = useCallback<ChangeContent>(
    getFields => {
      const latestNote = noteSelectors.selectById(store.getState(), noteId);
      const content = latestNote ?? unsavedContent;
      if (!content) {
        return false;
      }
      const fields = getFields(content);
      const limitMessage = findLimitMessage(fields);
      if (limitMessage) {
        showToast(limitMessage);
      } else if (latestNote) {
        store.dispatch(editNote(noteId, fields));
      } else {
        store.dispatch(
          createNote(noteId, user, { ...pickContent(content), ...fields }),
        );
        setUnsavedContent(undefined);
      }
      return !limitMessage;
    },
    [store, noteId, user, unsavedContent],
  );

  useEffect(
    () =>
      function discardBlankNewNote() {
        const lastNote = noteSelectors.selectById(store.getState(), noteId);
        if (
          isNew &&
          lastNote &&
          !lastNote.deleted_at &&
          isBlankContent(lastNote)
        ) {
          store.dispatch(moveNoteToTrash(lastNote));
        }
      },
    [store, noteId, isNew],
  );

  return { note, content: note ?? unsavedContent, changeContent };
}
