import { createEntitySelectors } from '@/redux/cache/entitySelectors';

export const billSelectors = createEntitySelectors('bills');
