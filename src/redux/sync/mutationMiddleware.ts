import type { Middleware } from '@reduxjs/toolkit';
import { mutationRemoved, writeQueued } from '@/redux/cache/cacheSlice';

/** Joins the writes that one outermost `dispatch` queues into one mutation, and removes them if it throws. */
export const mutationMiddleware: Middleware = () => next => {
  let depth = 0;
  let mutationId: string | undefined;
  return action => {
    depth++;
    try {
      if (!writeQueued.match(action)) {
        return next(action);
      }
      mutationId ??= action.payload.id;
      return next(writeQueued({ ...action.payload, id: mutationId }));
    } catch (error) {
      if (depth === 1 && mutationId) {
        next(mutationRemoved(mutationId));
      }
      throw error;
    } finally {
      if (--depth === 0) {
        mutationId = undefined;
      }
    }
  };
};
