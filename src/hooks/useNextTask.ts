import { useMemo } from 'react';
import { suggestNextTask } from '@/domain/tasks/suggestion';
import type { Task } from '@/domain/tasks/task';
import { taskSelectors } from '@/redux/tasks/tasks';
import { useAppSelector } from './useStore';

export function useNextTask(now: number): Task | undefined {
  const tasks = useAppSelector(taskSelectors.selectAll);
  return useMemo(() => suggestNextTask(tasks, now), [tasks, now]);
}
