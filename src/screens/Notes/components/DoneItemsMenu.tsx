import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { ActionSheet, ChipButton, showToast } from '@/components';
import type { Note } from '@/domain/notes/content';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch } from '@/hooks/useStore';
import { updateNote } from '@/redux/notes/notes';
import type { NoteSession } from '@/redux/notes/NoteSession';
import { deleteItemsWithUndo, setItemsDone } from '../contentChanges';

interface DoneItemsMenuProps {
  note: Note;
  session: NoteSession;
  doneItemIds: string[];
}

export function DoneItemsMenu({
  note,
  session,
  doneItemIds,
}: DoneItemsMenuProps) {
  const dispatch = useAppDispatch();
  const menu = useDisclosure();
  const isSorted = note.sorts_done_items_last;

  function uncheckItems(): void {
    setItemsDone(session, doneItemIds, false);
    showToast('All items unticked', () =>
      setItemsDone(session, doneItemIds, true),
    );
  }

  return (
    <>
      <ChipButton
        icon={ChevronDown}
        label={`${doneItemIds.length} ticked`}
        onPress={menu.open}
      />
      {menu.isOpen && (
        <ActionSheet
          title="Ticked items"
          onClose={menu.close}
          actions={[
            {
              title: isSorted ? 'Keep in place' : 'Move to the bottom',
              icon: isSorted ? ListChecks : ArrowDownToLine,
              run: () =>
                dispatch(
                  updateNote(note, { sorts_done_items_last: !isSorted }),
                ),
            },
            { title: 'Untick all', icon: RotateCcw, run: uncheckItems },
            {
              title: 'Delete ticked items',
              icon: Trash,
              tone: 'danger',
              run: () => deleteItemsWithUndo(session, item => item.is_done),
            },
          ]}
        />
      )}
    </>
  );
}
