import type { TaskSection } from '@/domain/tasks/sections';
import type { Task } from '@/domain/tasks/task';

/** A section stands for its heading. */
export type TaskEntry = Task | TaskSection;

export function isSection(entry: TaskEntry): entry is TaskSection {
  return 'tasks' in entry;
}

export function listTaskEntries(sections: TaskSection[]): TaskEntry[] {
  return ([] as TaskEntry[]).concat(
    ...sections.flatMap(section => [section, section.tasks]),
  );
}
