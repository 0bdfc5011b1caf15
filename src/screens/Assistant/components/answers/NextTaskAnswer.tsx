import { TaskRow } from '@/components/tasks/TaskRow';
import { useAppSelector } from '@/hooks/useStore';
import { selectNextTask } from '@/redux/tasks/nextTask';
import { describeSuggestionReason } from '@/text/planner/tasks';
import { AnswerList } from './AnswerList';

export function NextTaskAnswer({ now }: { now: number }) {
  const nextTask = useAppSelector(state => selectNextTask(state, now));
  return (
    <AnswerList
      summary={
        nextTask
          ? `Do this next. ${describeSuggestionReason(nextTask, now)}.`
          : 'You have no tasks left to do.'
      }
      items={nextTask ? [nextTask] : []}
      renderItem={task => <TaskRow key={task.id} task={task} now={now} />}
    />
  );
}
