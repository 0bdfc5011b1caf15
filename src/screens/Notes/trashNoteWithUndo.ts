import { showToast } from '../../components';
import type { Note } from '../../domain/notes/content';
import { moveNoteToTrash, restoreNote } from '../../redux/notes';
import type { AppThunk } from '../../redux/store';

export function trashNoteWithUndo(note: Note): AppThunk {
  return dispatch => {
    dispatch(moveNoteToTrash(note));
    showToast('Moved to the trash', () => {
      dispatch(restoreNote(note));
    });
  };
}
