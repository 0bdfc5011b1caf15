import type { TaskPriority } from '@/domain/tasks/task';
import type { ToneName } from '@/theme';

export const PRIORITY_TONES: Record<TaskPriority, ToneName> = {
  high: 'danger',
  medium: 'warning',
  low: 'green',
};
