import { createEntitySelectors } from '@/redux/cache/entitySelectors';

export const habitSelectors = createEntitySelectors('habits');
