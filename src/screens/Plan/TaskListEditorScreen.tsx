import Hash from 'lucide-react-native/icons/hash';
import { object } from 'yup';
import {
  Card,
  Column,
  EditorScreen,
  FormTextField,
  IconTile,
  Row,
  showToast,
  Text,
} from '@/components';
import { IconOption } from '@/components/fields/IconOption';
import { findListByName, type TaskList } from '@/domain/tasks/task';
import { nameSchema } from '@/forms/fieldSchemas';
import { useEditedRecord } from '@/hooks/editors/useEditedRecord';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { updatePreferences } from '@/redux/account/preferences';
import {
  createTaskList,
  deleteTaskList,
  LIST_COLORS,
  selectListTasks,
  selectSortedTaskLists,
  suggestListColor,
  taskListSelectors,
  updateTaskList,
} from '@/redux/tasks/taskLists';
import { capitalizeText, formatCount } from '@/text/phrases';

type ListFormValues = Omit<TaskList, 'id'>;

/** A new name must be unique, so that "#name" identifies one list. */
function createListSchema(lists: TaskList[], list: TaskList | undefined) {
  const otherLists = lists.filter(other => other !== list);
  return object({
    name: nameSchema.test(
      'unique',
      'You already have a list with this name.',
      name => name === list?.name || !findListByName(otherLists, name),
    ),
  });
}

export function TaskListEditorScreen({ route }: ScreenProps<'TaskListEditor'>) {
  const dispatch = useAppDispatch();
  const lists = useAppSelector(selectSortedTaskLists);
  const {
    record: list,
    recordId: listId,
    initialRecord,
    recordStatus,
  } = useEditedRecord(taskListSelectors, route.params.listId);
  const openCount = useAppSelector(
    state =>
      selectListTasks(state, listId).filter(task => !task.done_at).length,
  );
  const { form, values, setField, pickChanges } = useEditorForm<ListFormValues>(
    { name: list?.name ?? '', color: list?.color ?? suggestListColor(lists) },
    createListSchema(lists, list),
  );
  const openTasksText = formatCount(openCount, 'open task');

  function saveList(validValues: ListFormValues): void {
    if (list) {
      dispatch(
        updateTaskList(
          listId,
          pickChanges(fields => fields),
        ),
      );
    } else {
      dispatch(createTaskList({ ...validValues, id: listId }));
      dispatch(updatePreferences({ taskFilter: listId }));
    }
  }

  function removeList(storedList: TaskList): void {
    showToast(
      openCount > 0
        ? `List deleted. Find its ${openTasksText} under All.`
        : 'List deleted',
      dispatch(deleteTaskList(storedList)),
    );
  }

  return (
    <EditorScreen
      title={initialRecord ? 'Edit list' : 'New list'}
      saveLabel="Save list"
      form={form}
      recordStatus={recordStatus}
      onSave={saveList}
      onDelete={list && (() => removeList(list))}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Work, Home, Errands…"
          autoFocus={!initialRecord}
        />
        <Column gap={6}>
          <Text variant="label" color="muted">
            Colour
          </Text>
          <Row wraps gap={3} role="radiogroup" aria-label="Colour">
            {LIST_COLORS.map(color => (
              <IconOption
                key={color}
                label={capitalizeText(color)}
                isSelected={color === values.color}
                onPress={() => setField('color', color)}
              >
                <IconTile icon={Hash} tone={color} size={38} />
              </IconOption>
            ))}
          </Row>
        </Column>
      </Card>
      {openCount > 0 && (
        <Text
          variant="caption"
          color="muted"
        >{`Deleting this list keeps its ${openTasksText} under All.`}</Text>
      )}
    </EditorScreen>
  );
}
