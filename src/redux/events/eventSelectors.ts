import { createEntitySelectors } from '@/redux/cache/entitySelectors';

export const eventSelectors = createEntitySelectors('events');
