import { showToast } from '@/components';
import type { Note } from '@/domain/notes/content';
import { moveNoteToTrash, restoreNote } from '@/redux/notes/notes';
import type { AppThunk } from '@/app/store';

export function trashNoteWithUndo(note: Note): AppThunk {
  return dispatch => {
    dispatch(moveNoteToTrash(note));
    showToast('Moved to the trash', () => {
      dispatch(restoreNote(note));
    });
  };
}
