import { useNavigation } from '@react-navigation/native';
import { IconTile, ListRow } from '@/components';
import type { Note } from '@/domain/notes/content';
import { useNoteSearch } from '@/hooks/useNoteSearch';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectActiveNotes } from '@/redux/notes/notes';
import { describeSearchResults, summarizeNote } from '@/text/notes';
import { CARD_APPEARANCES } from '../../cardAppearance';
import { TypingIndicator } from '../TypingIndicator';
import { AnswerList } from './AnswerList';

/** An empty `searchText` lists the latest notes. */
export function NoteSearchAnswer({ searchText }: { searchText: string }) {
  const notes = useFocusedSelector(selectActiveNotes);
  const search = useNoteSearch(notes, searchText);

  if (!searchText) {
    return (
      <AnswerList
        summary={
          notes.length > 0
            ? 'These are your latest notes.'
            : 'You have no notes yet.'
        }
        items={notes}
        renderItem={note => <NoteRow key={note.id} note={note} />}
      />
    );
  }
  if (!search) {
    return <TypingIndicator />;
  }

  const notesById = new Map(notes.map(note => [note.id, note]));
  const matches = search.results.flatMap(result => {
    const note = notesById.get(result.note_id);
    return note ? [{ ...result, note }] : [];
  });
  return (
    <AnswerList
      summary={describeSearchResults(matches, searchText)}
      items={matches}
      renderItem={({ note, line }) => (
        <NoteRow key={note.id} note={note} line={line} />
      )}
    />
  );
}

function NoteRow({ note, line }: { note: Note; line?: string }) {
  const navigation = useNavigation();
  const { title } = summarizeNote(note);
  return (
    <ListRow
      title={title}
      subtitle={line === title ? null : line}
      leading={<IconTile {...CARD_APPEARANCES.note} />}
      hasChevron
      onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}
    />
  );
}
