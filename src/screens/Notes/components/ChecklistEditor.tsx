import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import {
  ActionSheet,
  Button,
  Card,
  Checkbox,
  Column,
  IconButton,
  ReorderableRow,
  Row,
  showToast,
} from '@/components';
import { moveItem } from '@/domain/collections';
import { createItem, splitItem } from '@/domain/notes/checklist';
import type { ChecklistItem } from '@/domain/notes/content';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ChangeContent } from '../useNoteContent';
import { styles } from './ChecklistEditor.styles';
import { SharedTextInput } from './SharedTextInput';

interface ChecklistCallbacks {
  changeContent: ChangeContent;
  /** Makes an item the active one, which focuses its input. */
  activateItem(itemId: string | undefined): void;
}

interface ChecklistEditorProps extends ChecklistCallbacks {
  items: ChecklistItem[];
  activeItemId: string | undefined;
  onAddItem(): void;
}

export function ChecklistEditor({
  items,
  activeItemId,
  onAddItem,
  ...callbacks
}: ChecklistEditorProps) {
  return (
    <Card style={styles.card}>
      {items.map((item, index) => (
        <ChecklistRow
          key={item.id}
          {...item}
          {...callbacks}
          index={index}
          previousItemId={items[index - 1]?.id}
          isLast={index === items.length - 1}
          isActive={item.id === activeItemId}
        />
      ))}
      <Button
        variant="text"
        icon={Plus}
        label="Add item"
        style={styles.addButton}
        onPress={onAddItem}
      />
    </Card>
  );
}

interface ChecklistRowProps extends ChecklistItem, ChecklistCallbacks {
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
  changeContent,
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
    changeContent(({ checklist }) => ({
      checklist: checklist.flatMap(other =>
        other.id === item.id ? replacements : [other],
      ),
    }));
  const moveBy = (offset: number) =>
    changeContent(({ checklist }) => ({
      checklist: moveItem(checklist, index, index + offset),
    }));

  function changeText(text: string): void {
    const items = splitItem(item, text);
    if (replaceItem(items)) {
      activateItem(items.at(-1)?.id);
    }
  }

  function deleteItem(): void {
    replaceItem([]);
    showToast('Item deleted', () =>
      changeContent(({ checklist }) => ({
        checklist: moveItem(
          [createItem(item.text, item.is_done), ...checklist],
          0,
          index,
        ),
      })),
    );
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
          onPress={() => replaceItem([{ ...item, is_done: !item.is_done }])}
        />
        <Column flex={1}>
          <SharedTextInput
            ref={inputRef}
            label={`Item ${index + 1}`}
            placeholder="List item"
            value={item.text}
            color={item.is_done ? 'muted' : 'text'}
            style={[styles.text, item.is_done && styles.doneText]}
            onChangeText={changeText}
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
        <ActionSheet
          title={name}
          onClose={menu.close}
          actions={[
            index > 0 && {
              title: 'Move up',
              icon: ArrowUp,
              run: () => moveBy(-1),
            },
            !isLast && {
              title: 'Move down',
              icon: ArrowDown,
              run: () => moveBy(1),
            },
            {
              title: 'Delete item',
              icon: Trash,
              tone: 'danger',
              run: deleteItem,
            },
          ]}
        />
      )}
    </ReorderableRow>
  );
});
