import type { NoteContent } from '@/domain/notes/content';
import type { ScreenTable } from '@/navigation/routes';
import { NoteDetailScreen, NoteEditorScreen } from './NoteEditorScreen';
import { NoteHistoryScreen } from './NoteHistoryScreen';
import { NoteTrashScreen } from './NoteTrashScreen';

export type NoteRoutes = {
  /** The editor for a note that must already exist, as for a link. */
  NoteDetail: { noteId: string };
  /** Creates the note with this id, prefilled from `draft`, if it does not exist. */
  NoteEditor: { noteId: string; draft?: Partial<NoteContent> };
  NoteHistory: { noteId: string };
  NoteTrash: undefined;
};

export const NOTE_SCREENS: ScreenTable<NoteRoutes> = {
  NoteDetail: { component: NoteDetailScreen, path: 'notes/:noteId' },
  NoteEditor: { component: NoteEditorScreen },
  NoteHistory: { component: NoteHistoryScreen },
  NoteTrash: { component: NoteTrashScreen },
};
