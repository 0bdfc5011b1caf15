import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { TaskSection } from '@/domain/tasks/sections';
import { useBackHandler } from '@/hooks/device/useBackHandler';

/** Holds the multiple selection. A task that has left `sections` no longer counts as selected. */
export function useTaskSelection(sections: TaskSection[]) {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const endSelection = () => setIds(null);
  useBackHandler(endSelection, useIsFocused() && ids !== null);

  const toggleTask = useCallback((id: string) => {
    setIds(previousIds => {
      const nextIds = new Set(previousIds);
      return nextIds.delete(id) ? nextIds : nextIds.add(id);
    });
  }, []);

  const visibleTasks = ids ? sections.flatMap(section => section.tasks) : [];
  const tasks = visibleTasks.filter(task => ids?.has(task.id));
  return {
    /** Null unless the user is selecting. */
    ids,
    tasks,
    hasAllTasks: tasks.length === visibleTasks.length,
    toggleTask,
    selectNone: () => setIds(new Set()),
    selectAll: () => setIds(new Set(visibleTasks.map(task => task.id))),
    endSelection,
  };
}

export type TaskSelection = ReturnType<typeof useTaskSelection>;
