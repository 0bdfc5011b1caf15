import { createEntitySelectors } from '@/redux/cache/entitySelectors';

export const taskSelectors = createEntitySelectors('tasks');
