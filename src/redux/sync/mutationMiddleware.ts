import type { Middleware } from '@reduxjs/toolkit';
import { mutationRemoved, writeQueued } from '@/redux/cache/cacheSlice';
import { MAX_REQUEST_COUNT } from './batches';

/**
 * Joins the writes that one outermost `dispatch` queues into one mutation per `MAX_REQUEST_COUNT` writes, and
 * removes them if it throws.
 */
export const mutationMiddleware: Middleware = () => next => {
  let depth = 0;
  let writeCount = 0;
  let mutationIds: string[] = [];
  return action => {
    depth++;
    try {
      if (!writeQueued.match(action)) {
        return next(action);
      }
      if (writeCount % MAX_REQUEST_COUNT === 0) {
        mutationIds.push(action.payload.id);
      }
      writeCount++;
      return next(writeQueued({ ...action.payload, id: mutationIds.at(-1)! }));
    } catch (error) {
      if (depth === 1) {
        mutationIds.forEach(id => next(mutationRemoved(id)));
      }
      throw error;
    } finally {
      if (--depth === 0) {
        writeCount = 0;
        mutationIds = [];
      }
    }
  };
};
