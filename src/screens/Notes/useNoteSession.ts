import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import {
  EMPTY_CONTENT,
  isBlankContent,
  type NoteContent,
} from '@/domain/notes/content';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';
import { moveNoteToTrash, noteSelectors } from '@/redux/notes/notes';
import { NoteSession } from '@/redux/notes/NoteSession';

/** Runs a note's session while its screen is focused. Given a `draft`, the first change creates the note. */
export function useNoteSession(
  noteId: string,
  draft: Partial<NoteContent> | undefined,
): NoteSession {
  const services = useServices();
  const owner = useUser();
  const [isNew] = useState(draft !== undefined);
  const [session] = useState(
    () =>
      new NoteSession(
        services,
        noteId,
        draft && { owner, content: { ...EMPTY_CONTENT, ...draft } },
      ),
  );

  useFocusEffect(useCallback(() => session.start(), [session]));

  useEffect(
    () =>
      function discardBlankNewNote() {
        const { dispatch, getState } = services.store;
        const note = noteSelectors.selectById(getState(), noteId);
        if (isNew && note && !note.deleted_at && isBlankContent(note)) {
          dispatch(moveNoteToTrash(note));
        }
      },
    [services, noteId, isNew],
  );

  return session;
}
