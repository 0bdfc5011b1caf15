import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { ValidationError } from 'yup';
import {
  Column,
  FieldError,
  hideToast,
  Icon,
  IconButton,
  Row,
  Text,
} from '@/components';
import { createId } from '@/domain/ids';
import type { QuickAddMatch } from '@/domain/tasks/quickAdd/parseQuickAdd';
import { getLocalDate } from '@/domain/time';
import { titleSchema } from '@/forms/fieldSchemas';
import {
  EMPTY_QUICK_ADD_INPUT,
  readQuickAdd,
  toQuickAddDraft,
  type QuickAddDefaults,
  type QuickAddInput,
} from '@/forms/quickAdd';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSortedTaskLists } from '@/redux/tasks/taskLists';
import { createTask, type TaskDraft } from '@/redux/tasks/tasks';
import { joinDetails } from '@/text/phrases';
import { describeDue, quoteTitle } from '@/text/tasks';
import { HighlightedInput } from './HighlightedInput';
import { ListSuggestions } from './ListSuggestions';
import { getFieldTone, QuickAddChips } from './QuickAddChips';

interface QuickAddFormProps {
  unsavedInputRef: RefObject<QuickAddInput>;
  defaults: QuickAddDefaults;
  now: number;
  onOpenEditor(draft: TaskDraft): void;
}

export function QuickAddForm({
  unsavedInputRef,
  defaults,
  now,
  onOpenEditor,
}: QuickAddFormProps) {
  const dispatch = useAppDispatch();
  const lists = useAppSelector(selectSortedTaskLists);
  const textInputRef = useRef<TextInput>(null);
  // State above the sheet would reach the input a render late, through a portal, which moves the caret.
  const [input, setInput] = useState(unsavedInputRef.current);
  const [error, setError] = useState<string>();
  const [confirmation, setConfirmation] = useState<string>();
  const today = getLocalDate(now);
  const result = readQuickAdd(input, defaults, lists, now);
  const draft = toQuickAddDraft(result);
  const isEmpty = input.text.trim() === '';

  useAnnouncement(confirmation);
  // A toast would cover the input.
  useEffect(hideToast, []);

  function changeInput(changes: Partial<QuickAddInput>): void {
    unsavedInputRef.current = { ...input, ...changes };
    setInput(unsavedInputRef.current);
    setError(undefined);
    setConfirmation(undefined);
    textInputRef.current?.focus();
  }

  function ignoreMatches(matches: QuickAddMatch[]): void {
    changeInput({
      ignoredTexts: [...input.ignoredTexts, ...matches.map(({ text }) => text)],
    });
  }

  function addTask(): void {
    if (isEmpty) {
      return;
    }
    try {
      titleSchema.validateSync(draft.title);
    } catch (validationError) {
      setError((validationError as ValidationError).message);
      return;
    }
    dispatch(createTask({ ...draft, id: createId() }));
    changeInput(EMPTY_QUICK_ADD_INPUT);
    setConfirmation(
      joinDetails(
        `Added ${quoteTitle(draft.title)}`,
        result.due && describeDue(draft, today),
        result.list?.name,
      ),
    );
  }

  function openEditor(): void {
    unsavedInputRef.current = EMPTY_QUICK_ADD_INPUT;
    onOpenEditor(draft);
  }

  return (
    <Column gap={6}>
      <HighlightedInput
        ref={textInputRef}
        autoFocus
        label="Task"
        placeholder="Try “Pay rent Friday 9am p1”"
        value={input.text}
        highlights={result.matches.map(match => ({
          ...match,
          tone: getFieldTone(match.field, result),
          onPress: () => ignoreMatches([match]),
        }))}
        onChangeText={text => changeInput({ text })}
        onSubmit={addTask}
      />
      <FieldError message={error} />
      {confirmation && (
        <Row gap={6} role="status">
          <Icon icon={Check} size={16} color="accent" />
          <Column flex={1}>
            <Text variant="caption" color="accent">
              {confirmation}
            </Text>
          </Column>
        </Row>
      )}
      <ListSuggestions
        text={input.text}
        lists={lists}
        onChangeText={text => changeInput({ text })}
      />
      <Row align="flex-end">
        <Column flex={1}>
          <QuickAddChips
            result={result}
            today={today}
            onIgnore={ignoreMatches}
            onOpenEditor={openEditor}
          />
        </Column>
        <IconButton
          icon={ArrowUp}
          variant="filled"
          label="Add task"
          disabled={isEmpty}
          onPress={addTask}
        />
      </Row>
    </Column>
  );
}
