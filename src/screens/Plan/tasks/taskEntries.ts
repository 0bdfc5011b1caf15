import type { TaskSection } from '@/domain/tasks/sections';
import type { Task } from '@/domain/tasks/task';
import { filterByQuery } from '@/text/search';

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

/** Returns the open tasks that match `query` in their sections, followed by the done ones. */
export function searchSections(
  openSections: TaskSection[],
  doneSections: TaskSection[],
  query: string,
): TaskSection[] {
  const doneSection = {
    key: 'done',
    tasks: doneSections.flatMap(({ tasks }) => tasks),
  };
  return [...openSections, doneSection]
    .map(({ key, tasks }) => ({
      key,
      tasks: filterByQuery(
        tasks,
        query,
        task => `${task.title} ${task.description}`,
      ),
    }))
    .filter(({ tasks }) => tasks.length > 0);
}
