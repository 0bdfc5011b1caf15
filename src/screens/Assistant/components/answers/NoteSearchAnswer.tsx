import { useNavigation } from '@react-navigation/native';
import { IconTile, ListRow } from '../../../../components';
import type { Note } from '../../../../domain/notes/content';
import { useNoteSearch } from '../../../../hooks/useNoteSearch';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectActiveNotes } from '../../../../redux/notes';
import { summarizeNote } from '../../../../text/notes';
import { formatCount } from '../../../../text/phrases';
import { CARD_APPEARANCES } from '../../cardAppearance';
import { TypingIndicator } from '../TypingIndicator';
import { AnswerList } from './AnswerList';

/** An empty `searchText` lists the latest notes. */
export function NoteSearchAnswer({ searchText }: { searchText: string }) {
  const notes = useAppSelector(selectActiveNotes);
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
  const matches = search.results.flatMap(({ note_id, line }) => {
    const note = notesById.get(note_id);
    return note ? [{ note, line }] : [];
  });
  const countText =
    matches.length > 0 ? formatCount(matches.length, 'note') : 'no notes';
  return (
    <AnswerList
      summary={`I found ${countText} for “${searchText}”.`}
      items={matches}
      renderItem={match => <NoteRow key={match.note.id} {...match} />}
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
