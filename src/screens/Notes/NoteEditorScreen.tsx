import FileX from 'lucide-react-native/icons/file-x';
import { MissingRecordScreen } from '@/components';
import type { NoteContent } from '@/domain/notes/content';
import type { ScreenProps } from '@/navigation/routes';
import { NoteEditor } from './components/NoteEditor';
import { useNoteContent } from './useNoteContent';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>) {
  const { noteId, draft = {} } = route.params;
  return <OpenNote key={noteId} noteId={noteId} draft={draft} />;
}

export function NoteDetailScreen({ route }: ScreenProps<'NoteDetail'>) {
  return <OpenNote key={route.params.noteId} noteId={route.params.noteId} />;
}

function OpenNote({
  noteId,
  draft,
}: {
  noteId: string;
  draft?: Partial<NoteContent>;
}) {
  const { note, content, changeContent } = useNoteContent(noteId, draft);
  if (content) {
    return (
      <NoteEditor
        noteId={noteId}
        note={note}
        content={content}
        changeContent={changeContent}
      />
    );
  }
  return (
    <MissingRecordScreen
      headerTitle="Note"
      icon={FileX}
      title="This note isn’t available"
      message="It was deleted, or is no longer shared with you. If you were still typing, you’ll find your own copy in Notes."
    />
  );
}
