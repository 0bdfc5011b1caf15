import { createId } from '@/domain/ids';

/** The links of the home screen's quick actions, which Info.plist and shortcuts.xml declare. */
const EDITORS_BY_PATH = new Map([
  ['new/reminder', { name: 'ReminderEditor', idParam: 'reminderId' }],
  ['new/task', { name: 'TaskEditor', idParam: 'taskId' }],
  ['new/expense', { name: 'ExpenseEditor', idParam: 'expenseId' }],
  ['new/note', { name: 'NoteEditor', idParam: 'noteId' }],
]);

/** Returns the route of an editor with a new record id, if `path` is a quick action. */
export function createQuickActionRoute(path: string) {
  const editor = EDITORS_BY_PATH.get(path);
  return (
    editor && { name: editor.name, params: { [editor.idParam]: createId() } }
  );
}
