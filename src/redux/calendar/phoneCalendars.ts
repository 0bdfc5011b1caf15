// The phone's own calendars. This slice is in memory only, apart from the cache that is stored and synced.
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@/app/store';
import { getMonthRange, listMonthStarts } from '@/domain/calendar/dateRanges';
import {
  getPhoneEventKey,
  type PhoneEvent,
} from '@/domain/calendar/phoneEvents';
import type { PhoneCalendar, PhoneCalendars } from '@/platform/phoneCalendars';
import { updatePreferences } from '@/redux/account/preferences';
import { sessionSlice } from '@/redux/account/session';

interface PhoneCalendarsState {
  status: 'unread' | 'loaded' | 'denied' | 'failed';
  calendars: PhoneCalendar[];
  /** Has the first date of each month that a screen has shown. */
  eventsByMonth: Record<string, PhoneEvent[]>;
}

const initialState: PhoneCalendarsState = {
  status: 'unread',
  calendars: [],
  eventsByMonth: {},
};

function createEmptyMonths(months: string[]): Record<string, PhoneEvent[]> {
  return Object.fromEntries(months.map(month => [month, []]));
}

export const phoneCalendarsSlice = createSlice({
  name: 'phoneCalendars',
  initialState,
  reducers: {
    monthsRequested(state, { payload }: PayloadAction<string[]>) {
      Object.assign(state.eventsByMonth, createEmptyMonths(payload));
    },
    readFinished(state, { payload }: PayloadAction<PhoneCalendarsState>) {
      state.status = payload.status;
      state.calendars = payload.calendars;
      Object.assign(
        state.eventsByMonth,
        payload.status === 'loaded'
          ? payload.eventsByMonth
          : createEmptyMonths(Object.keys(state.eventsByMonth)),
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionSlice.actions.userChanged, () => initialState),
});

const { monthsRequested, readFinished } = phoneCalendarsSlice.actions;

export const selectPhoneCalendarIds = (state: RootState) =>
  state.preferences.phoneCalendarIds;

/** An event that spans two months is read twice, but has one entry here. */
export const selectPhoneEventsByKey = createSelector(
  [(state: RootState) => state.phoneCalendars.eventsByMonth],
  eventsByMonth =>
    new Map(
      Object.values(eventsByMonth)
        .flat()
        .map(event => [getPhoneEventKey(event), event]),
    ),
);

async function readPhoneCalendars(
  phoneCalendars: PhoneCalendars,
  calendarIds: string[],
  months: string[],
): Promise<PhoneCalendarsState> {
  try {
    if (!(await phoneCalendars.hasPermission())) {
      return { ...initialState, status: 'denied' };
    }
    const eventsByMonth: PhoneCalendarsState['eventsByMonth'] = {};
    for (const month of months) {
      eventsByMonth[month] = await phoneCalendars.listEvents(
        calendarIds,
        getMonthRange(month),
      );
    }
    const calendars = await phoneCalendars.listCalendars();
    return { status: 'loaded', calendars, eventsByMonth };
  } catch {
    return { ...initialState, status: 'failed' };
  }
}

function loadMonths(months: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const calendarIds = selectPhoneCalendarIds(getState());
    const result = await readPhoneCalendars(
      platform.phoneCalendars,
      calendarIds,
      months,
    );
    // A sign-out or another choice during the read replaces the array.
    if (selectPhoneCalendarIds(getState()) === calendarIds) {
      dispatch(readFinished(result));
    }
  };
}

/** Reads the permission, the calendars and the requested months again. It never prompts. */
export function refreshPhoneCalendars(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(loadMonths(Object.keys(getState().phoneCalendars.eventsByMonth)));
}

/** Reads the months from `firstDate` to `lastDate` that no screen has requested yet. */
export function loadPhoneEvents(
  firstDate: string,
  lastDate: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { status, eventsByMonth } = getState().phoneCalendars;
    const months = listMonthStarts(firstDate, lastDate).filter(
      month => !eventsByMonth[month],
    );
    if (months.length > 0) {
      dispatch(monthsRequested(months));
      // A failed read has emptied the other months too.
      await dispatch(
        status === 'loaded' ? loadMonths(months) : refreshPhoneCalendars(),
      );
    }
  };
}

export function choosePhoneCalendars(
  phoneCalendarIds: string[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all([
      dispatch(updatePreferences({ phoneCalendarIds })),
      dispatch(refreshPhoneCalendars()),
    ]);
  };
}
