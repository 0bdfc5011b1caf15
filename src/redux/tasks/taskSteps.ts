import type { AppThunk, RootState } from '@/app/store';
import { deriveId } from '@/domain/ids';
import type { TaskStep } from '@/domain/tasks/task';
import { createIncrementalGroupBy } from '@/redux/cache/createIncrementalGroupBy';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import {
  createEntityWrites,
  pickChangedFields,
} from '@/redux/sync/entityWrites';
import type { RecordChange } from '@/redux/sync/writes';

export type StepDraft = Omit<TaskStep, 'task_id'>;

const NO_STEPS: TaskStep[] = [];
const POSITION_DIGIT_COUNT = 7;

const stepSelectors = createEntitySelectors('task_steps');

export const selectStepsByTaskId = createSingleEntrySelector(
  [stepSelectors.selectCollection],
  createIncrementalGroupBy(
    (step: TaskStep) => step.task_id,
    // Steps that two devices appended have the same position.
    step => String(step.position).padStart(POSITION_DIGIT_COUNT, '0') + step.id,
  ),
);

export function selectTaskSteps(state: RootState, taskId: string): TaskStep[] {
  return selectStepsByTaskId(state).get(taskId) ?? NO_STEPS;
}

const writes = createEntityWrites({
  selectors: stepSelectors,
  path: '/task-steps',
  buildRecord: body => ({
    description: '',
    is_done: false,
    position: 0,
    ...body,
  }),
  listParentChanges: step => [
    {
      entity: 'tasks',
      id: step.task_id,
      kind: 'update',
      fields: { is_edited: true },
    },
  ],
  getLabel: step => step.title,
});

/** Writes only the difference from `initialSteps` to `steps`, which keeps what another device changed meanwhile. */
export function saveTaskSteps(
  taskId: string,
  initialSteps: StepDraft[],
  steps: StepDraft[],
): AppThunk {
  return (dispatch, getState) => {
    for (const step of steps) {
      const initialStep = initialSteps.find(({ id }) => id === step.id);
      dispatch(
        initialStep
          ? writes.updateRecord(step.id, pickChangedFields(initialStep, step))
          : writes.createRecord({ ...step, task_id: taskId }),
      );
    }
    for (const step of selectTaskSteps(getState(), taskId)) {
      const hasSameId = ({ id }: StepDraft) => id === step.id;
      if (initialSteps.some(hasSameId) && !steps.some(hasSameId)) {
        dispatch(writes.deleteRecord(step));
      }
    }
  };
}

/** Predicts the steps that the server gives to the successor of a repeating task. */
export function listStepCopies(
  state: RootState,
  taskId: string,
  successorId: string,
): RecordChange[] {
  return selectTaskSteps(state, taskId).map(step => {
    const id = deriveId(successorId, step.id);
    return {
      entity: 'task_steps',
      id,
      kind: 'create',
      record: { ...step, id, task_id: successorId, is_done: false },
    };
  });
}

export function listStepDeletions(
  state: RootState,
  taskId: string,
): RecordChange[] {
  return selectTaskSteps(state, taskId).map(({ id }) => ({
    entity: 'task_steps',
    id,
    kind: 'delete',
  }));
}
