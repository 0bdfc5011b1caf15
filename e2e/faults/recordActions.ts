import { EMPTY_CONTENT } from '@/domain/notes/content';
import { HOUR_MS, toIsoInstant } from '@/domain/time';
import { selectUser } from '@/redux/account/account';
import {
  contactSelectors,
  createContact,
  deleteContact,
  updateContact,
} from '@/redux/contacts/contacts';
import type { EntitySelectors } from '@/redux/cache/entitySelectors';
import { replaceNoteContent } from '@/redux/notes/noteEdits';
import {
  createNote,
  moveNoteToTrash,
  noteSelectors,
} from '@/redux/notes/notes';
import {
  createReminder,
  deleteReminder,
  reminderSelectors,
  updateReminder,
} from '@/redux/reminders/reminders';
import type { AppThunk, RootState } from '@/app/store';
import { completeTask, reopenTask } from '@/redux/tasks/taskCompletion';
import {
  createTask,
  deleteTask,
  taskSelectors,
  updateTask,
} from '@/redux/tasks/tasks';
import type { EntityName, EntityRecord } from '@/services/api/types';
import type { SeededRandom } from '@/testing/SeededRandom';
import { TEST_NOW } from '@/testing/store';
import { isTextReminder } from './models/ReminderModel';

type Action = AppThunk<unknown>;

interface EditContext {
  /** Unique to this edit. */
  text: string;
  state: RootState;
  random: SeededRandom;
}

export interface RecordActions<Entity extends EntityName = EntityName> {
  selectors: EntitySelectors<Entity>;
  /** Whether the record belongs to a reference model, which must know every edit of it. */
  isModelled?(record: EntityRecord<Entity>): boolean;
  createRecord(id: string, context: EditContext): Action;
  writeText(record: EntityRecord<Entity>, context: EditContext): Action;
  /** Leaves the text as it is. */
  changeDetails(record: EntityRecord<Entity>, context: EditContext): Action;
  deleteRecord(record: EntityRecord<Entity>): Action;
  /** Returns the record that the server may delete for `changeDetails`. */
  getDependentId?(record: EntityRecord<Entity>): string | null;
}

function generateDueTime(random: SeededRandom): string {
  return toIsoInstant(TEST_NOW + random.generateInteger(24, 200) * HOUR_MS);
}

const contactActions: RecordActions<'contacts'> = {
  selectors: contactSelectors,
  createRecord: (id, { text }) =>
    createContact({
      id,
      name: text,
      email: `${text}@example.com`,
      time_zone: 'Europe/London',
    }),
  writeText: ({ id }, { text }) => updateContact(id, { name: text }),
  changeDetails: ({ id }, { text }) =>
    updateContact(id, { email: `${text}@example.com` }),
  deleteRecord: deleteContact,
};

const reminderActions: RecordActions<'reminders'> = {
  selectors: reminderSelectors,
  isModelled: isTextReminder,
  createRecord: (id, { text, random }) =>
    createReminder({
      id,
      title: text,
      due_at: generateDueTime(random),
      time_zone: 'Europe/London',
      channels: ['push', 'email'],
    }),
  writeText: ({ id }, { text }) => updateReminder(id, { title: text }),
  changeDetails: ({ id }, { state, random }) =>
    updateReminder(id, {
      due_at: generateDueTime(random),
      repeat_rule: random.pickItem([null, 'FREQ=DAILY']),
      recipient_ids: {
        [random.pickItem(['add', 'remove'])]: contactSelectors
          .selectAll(state)
          .map(contact => contact.id),
      },
    }),
  deleteRecord: deleteReminder,
};

const taskActions: RecordActions<'tasks'> = {
  selectors: taskSelectors,
  createRecord: (id, { text, random }) =>
    createTask({
      id,
      title: text,
      due_date: '2027-01-09',
      repeat_rule: random.pickItem([null, 'FREQ=WEEKLY']),
    }),
  writeText: ({ id }, { text }) => updateTask(id, { title: text }),
  changeDetails: task =>
    task.done_at ? reopenTask(task.id) : completeTask(task.id),
  deleteRecord: deleteTask,
  // Reopening deletes the successor if it is unchanged on the server, whatever this device shows.
  getDependentId: task => task.done_at && task.next_task_id,
};

const noteActions: RecordActions<'notes'> = {
  selectors: noteSelectors,
  createRecord: (id, { text, state }) =>
    createNote(id, selectUser(state)!, { ...EMPTY_CONTENT, body: text }),
  writeText: (note, { text }) =>
    replaceNoteContent(note, { body: `${note.body}\n${text}` }),
  changeDetails: (note, { text, random }) =>
    replaceNoteContent(note, {
      checklist: [
        ...note.checklist,
        { id: random.generateId(), text, is_done: false },
      ],
    }),
  deleteRecord: moveNoteToTrash,
};

export const RECORD_ACTIONS: RecordActions[] = [
  contactActions,
  reminderActions,
  taskActions,
  noteActions,
];
