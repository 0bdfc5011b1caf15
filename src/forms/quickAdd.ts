import {
  parseQuickAdd,
  type QuickAddResult,
} from '@/domain/tasks/quickAdd/parseQuickAdd';
import {
  toDueFields,
  toScheduledFields,
  type TaskList,
} from '@/domain/tasks/task';
import type { QuickAddInput } from '@/redux/tasks/quickAddInput';
import { TASK_DEFAULTS } from '@/redux/tasks/tasks';
import { isDayFirstLocale } from '@/text/dates';

/** What makes a new task appear under the selected filter. */
export interface QuickAddDefaults {
  date?: string;
  list?: TaskList;
}

export function readQuickAdd(
  { text, ignoredTexts }: QuickAddInput,
  { date, list }: QuickAddDefaults,
  lists: TaskList[],
  now: number,
): QuickAddResult {
  const result = parseQuickAdd(text, {
    now,
    lists,
    ignoredTexts,
    isDayFirst: isDayFirstLocale(),
  });
  return {
    ...result,
    due: result.due ?? (date ? { date, time: null } : null),
    list: result.list ?? list ?? null,
  };
}

export function toQuickAddDraft({
  title,
  due,
  repeatRule,
  priority,
  list,
}: QuickAddResult) {
  return {
    title,
    ...toDueFields(due),
    ...toScheduledFields(repeatRule ? due : null),
    repeat_rule: repeatRule,
    priority: priority ?? TASK_DEFAULTS.priority,
    list_id: list?.id ?? null,
  };
}
