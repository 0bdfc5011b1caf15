import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { cacheReplaced } from '@/redux/cache/cacheSlice';

/** The unsent text of each thread, by contact id. */
export const messageDraftsSlice = createSlice({
  name: 'messageDrafts',
  initialState: {} as Record<string, string>,
  reducers: {
    draftChanged(
      state,
      { payload }: PayloadAction<{ contactId: string; text: string }>,
    ) {
      state[payload.contactId] = payload.text;
    },
  },
  extraReducers: builder => builder.addCase(cacheReplaced, () => ({})),
});

export const { draftChanged } = messageDraftsSlice.actions;
