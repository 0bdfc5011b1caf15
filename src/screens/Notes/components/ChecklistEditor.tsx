import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import {
  Button,
  Card,
  Checkbox,
  Column,
  IconButton,
  ReorderableRow,
  ReorderSheet,
  Row,
} from '@/components';
import { moveItem } from '@/domain/collections';
import { sortDoneLast, splitItem } from '@/domain/notes/checklist';
import type { ChecklistItem, Note } from '@/domain/notes/content';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { NoteSession } from '@/redux/notes/NoteSession';
import {
  changeContent,
  deleteItemsWithUndo,
  setItemsDone,
} from '../contentChanges';
import { styles } from './ChecklistEditor.styles';
import { DoneItemsMenu } from './DoneItemsMenu';
import { SharedTextInput } from './SharedTextInput';

interface ChecklistEditorProps {
  note: Note | undefined;
  session: NoteSession;
  items: ChecklistItem[];
  activeItemId: string | undefined;
  /** Makes an item the active one, which focuses its input. */
  activateItem(itemId: string | undefined): void;
  onAddItem(): void;
}

export function ChecklistEditor({
  note,
  session,
  items,
  activeItemId,
  activateItem,
  onAddItem,
}: ChecklistEditorProps) {
  const sortsDoneLast = Boolean(note?.sorts_done_items_last);
  const shownItems = sortsDoneLast ? sortDoneLast(items) : items;
  const doneItemIds = items.filter(item => item.is_done).map(item => item.id);
  return (
    <Card style={styles.card}>
      {shownItems.map((item, index) => (
        <ChecklistRow
          key={item.id}
          {...item}
          session={session}
          activateItem={activateItem}
          sortsDoneLast={sortsDoneLast}
          index={index}
          previousItemId={shownItems[index - 1]?.id}
          isLast={index === items.length - 1}
          isActive={item.id === activeItemId}
        />
      ))}
      <Row wraps gap={0} justify="space-between">
        <Button
          variant="text"
          icon={Plus}
          label="Add item"
          style={styles.addButton}
          onPress={onAddItem}
        />
        {note && doneItemIds.length > 0 && (
          <DoneItemsMenu
            note={note}
            session={session}
            doneItemIds={doneItemIds}
          />
        )}
      </Row>
    </Card>
  );
}

interface ChecklistRowProps
  extends
    ChecklistItem,
    Pick<ChecklistEditorProps, 'session' | 'activateItem'> {
  sortsDoneLast: boolean;
  index: number;
  previousItemId: string | undefined;
  isLast: boolean;
  isActive: boolean;
}

const ChecklistRow = memo(function ChecklistRow({
  index,
  previousItemId,
  isLast,
  isActive,
  sortsDoneLast,
  session,
  activateItem,
  ...item
}: ChecklistRowProps) {
  const inputRef = useRef<TextInput>(null);
  const menu = useDisclosure();
  const name = item.text || `Item ${index + 1}`;

  useEffect(() => {
    if (isActive) {
      inputRef.current?.focus();
    }
  }, [isActive]);

  const replaceItem = (replacements: ChecklistItem[]) =>
    changeContent(session, ({ checklist }) => ({
      checklist: checklist.flatMap(other =>
        other.id === item.id ? replacements : [other],
      ),
    }));
  const moveBy = (offset: number) =>
    changeContent(session, ({ checklist }) => ({
      checklist: moveItem(
        sortsDoneLast ? sortDoneLast(checklist) : checklist,
        index,
        index + offset,
      ),
    }));

  function splitText(text: string): void {
    const items = splitItem(item, text);
    if (replaceItem(items)) {
      activateItem(items.at(-1)?.id);
    }
  }

  function handleKey(key: string): void {
    if (key === 'Backspace' && item.text === '') {
      // After this keystroke, which would otherwise delete a character of the previous item.
      setTimeout(() => {
        activateItem(previousItemId);
        replaceItem([]);
      });
    }
  }

  return (
    <ReorderableRow onMove={moveBy}>
      <Row align="flex-start">
        <Checkbox
          label={name}
          isChecked={item.is_done}
          onPress={() => setItemsDone(session, [item.id], !item.is_done)}
        />
        <Column flex={1}>
          <SharedTextInput
            ref={inputRef}
            session={session}
            textKey={item.id}
            label={`Item ${index + 1}`}
            placeholder="List item"
            value={item.text}
            color={item.is_done ? 'muted' : 'text'}
            style={[styles.text, item.is_done && styles.doneText]}
            onLineBreak={splitText}
            onFocus={() => activateItem(item.id)}
            onKeyPress={event => handleKey(event.nativeEvent.key)}
          />
        </Column>
        {isActive && (
          <IconButton
            variant="plain"
            icon={Ellipsis}
            label="Move or delete item"
            style={styles.menuButton}
            onPress={menu.open}
          />
        )}
      </Row>
      {menu.isOpen && (
        <ReorderSheet
          title={name}
          deleteLabel="Delete item"
          isFirst={index === 0}
          isLast={isLast}
          onMove={moveBy}
          onDelete={() =>
            deleteItemsWithUndo(session, ({ id }) => id === item.id)
          }
          onClose={menu.close}
        />
      )}
    </ReorderableRow>
  );
});
