import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo } from 'react';
import { Button, Column, Icon, ListRow, OptionSheet, Row } from '..';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { noteSelectors, selectActiveNotes } from '@/redux/notes/notes';
import { summarizeNote } from '@/text/notes';

interface NoteChoiceProps {
  value: string | null;
  onChange(noteId: string | null): void;
}

/** Returns null if there is no link, or its note is in the trash or no longer shared. */
export function useLinkedNote(
  noteId: string | null,
): { title: string; open(): void } | null {
  const navigation = useNavigation();
  const title = useAppSelector(state => {
    const note = noteSelectors.selectById(state, noteId);
    return note && !note.deleted_at ? summarizeNote(note).title : null;
  });
  return noteId && title
    ? { title, open: () => navigation.navigate('NoteDetail', { noteId }) }
    : null;
}

export function NoteLinkRow(choice: NoteChoiceProps) {
  const note = useLinkedNote(choice.value);
  const picker = useDisclosure();
  return (
    <Row>
      <Column flex={1}>
        <ListRow
          title="Linked note"
          leading={<Icon icon={NotebookPen} />}
          subtitle={note?.title}
          value={note ? undefined : 'None'}
          onPress={picker.open}
        />
      </Column>
      {note && <Button variant="text" label="Open" onPress={note.open} />}
      {picker.isOpen && <NotePicker {...choice} onClose={picker.close} />}
    </Row>
  );
}

function NotePicker(props: NoteChoiceProps & { onClose(): void }) {
  const notes = useAppSelector(selectActiveNotes);
  const options = useMemo(
    () => [
      { value: null, title: 'None' },
      ...notes.map(note => ({
        value: note.id,
        title: summarizeNote(note).title,
      })),
    ],
    [notes],
  );
  return (
    <OptionSheet
      title="Linked note"
      message={
        notes.length === 0
          ? 'Write a note in the Notes tab, then link it here.'
          : undefined
      }
      options={options}
      {...props}
    />
  );
}
