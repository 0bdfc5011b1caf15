import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@/app/store';
import { MINUTE_MS } from '@/domain/time';
import { isNearLimit, type LimitName, type LimitUsage } from '@/domain/usage';
import { cacheReplaced } from '@/redux/cache/cacheSlice';

const MAX_USAGE_AGE_MS = 15 * MINUTE_MS;

interface UsageState {
  usages: LimitUsage[];
  loadedAt: number;
}

const initialState: UsageState = { usages: [], loadedAt: 0 };

export const usageSlice = createSlice({
  name: 'usage',
  initialState,
  reducers: {
    usageLoaded: (_state, { payload }: PayloadAction<UsageState>) => payload,
  },
  extraReducers: builder => builder.addCase(cacheReplaced, () => initialState),
});

export function selectLimitUsage(
  state: RootState,
  name: LimitName,
): LimitUsage | undefined {
  return state.usage.usages.find(usage => usage.name === name);
}

export function loadUsage(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, platform }) => {
    const usages = await api.call('get', '/account/usage', {});
    dispatch(
      usageSlice.actions.usageLoaded({
        usages,
        loadedAt: platform.clock.now(),
      }),
    );
  };
}

/** Reloads figures that are old, or near the limit `name`. A failure keeps the previous ones. */
export function refreshUsage(name: LimitName): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const state = getState();
    const usage = selectLimitUsage(state, name);
    const isOld =
      platform.clock.now() - state.usage.loadedAt > MAX_USAGE_AGE_MS;
    if (state.connection.isOnline && (isOld || (usage && isNearLimit(usage)))) {
      await Promise.allSettled([dispatch(loadUsage())]);
    }
  };
}
