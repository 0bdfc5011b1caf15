import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useRef, useState } from 'react';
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
  readQuickAdd,
  toQuickAddDraft,
  type QuickAddDefaults,
} from '@/forms/quickAdd';
import { useAnnouncement } from '@/hooks/device/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  taskStarted,
  textChanged,
  textsIgnored,
} from '@/redux/tasks/quickAddInput';
import { selectSortedTaskLists } from '@/redux/tasks/taskLists';
import { createTask, type TaskDraft } from '@/redux/tasks/tasks';
import { joinDetails } from '@/text/phrases';
import { describeDue, quoteTitle } from '@/text/planner/tasks';
import { HighlightedInput } from './HighlightedInput';
import { ListSuggestions } from './ListSuggestions';
import { getFieldTone, QuickAddChips } from './QuickAddChips';

interface QuickAddFormProps {
  defaults: QuickAddDefaults;
  now: number;
  onOpenEditor(taskId: string, draft: TaskDraft): void;
}

export function QuickAddForm({
  defaults,
  now,
  onOpenEditor,
}: QuickAddFormProps) {
  const dispatch = useAppDispatch();
  const lists = useAppSelector(selectSortedTaskLists);
  const textInputRef = useRef<TextInput>(null);
  // A prop would reach the input a render late, through the sheet's portal, which moves the caret.
  const input = useAppSelector(state => state.quickAddInput);
  const [error, setError] = useState<string>();
  const [confirmation, setConfirmation] = useState<string>();
  const today = getLocalDate(now);
  const result = readQuickAdd(input, defaults, lists, now);
  const draft = toQuickAddDraft(result);
  const isEmpty = input.text.trim() === '';

  useAnnouncement(confirmation);
  // A toast would cover the input.
  useEffect(hideToast, []);

  function changeText(text: string): void {
    dispatch(textChanged(text));
    setError(undefined);
    setConfirmation(undefined);
    textInputRef.current?.focus();
  }

  function ignoreMatches(matches: QuickAddMatch[]): void {
    dispatch(textsIgnored(matches.map(({ text }) => text)));
    setError(undefined);
    textInputRef.current?.focus();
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
    changeText('');
    setConfirmation(
      joinDetails(
        `Added ${quoteTitle(draft.title)}`,
        result.due && describeDue(draft, today),
        result.list?.name,
      ),
    );
  }

  function openEditor(): void {
    const taskId = createId();
    dispatch(taskStarted(taskId));
    onOpenEditor(taskId, draft);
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
        onChangeText={changeText}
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
        onChangeText={changeText}
      />
      <Row gap={8} align="flex-end">
        <Column flex={1}>
          <QuickAddChips
            result={result}
            today={today}
            onIgnore={ignoreMatches}
            onOpenEditor={openEditor}
          />
        </Column>
        <IconButton
          icon={SlidersHorizontal}
          variant="inset"
          label="Details"
          onPress={openEditor}
        />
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
