import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { MissingRecordScreen } from '@/components';
import type { NoteContent } from '@/domain/notes/content';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { noteSelectors } from '@/redux/notes/notes';
import { NoteEditor } from './components/NoteEditor';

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
  const note = useAppSelector(state => noteSelectors.selectById(state, noteId));
  const [unsavedDraft, setUnsavedDraft] = useState(draft);
  if (note && unsavedDraft) {
    setUnsavedDraft(undefined);
  }
  if (note || unsavedDraft) {
    return <NoteEditor noteId={noteId} note={note} draft={unsavedDraft} />;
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
