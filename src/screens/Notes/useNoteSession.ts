import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { EMPTY_CONTENT, type NoteContent } from '@/domain/notes/content';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';
import { trashUnusedNote } from '@/redux/notes/notes';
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
    () => () => {
      if (isNew) {
        services.store.dispatch(trashUnusedNote(noteId));
      }
    },
    [services, noteId, isNew],
  );

  return session;
}
