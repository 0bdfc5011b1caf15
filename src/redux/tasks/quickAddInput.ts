import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { cacheReplaced, writeQueued } from '@/redux/cache/cacheSlice';

export interface QuickAddInput {
  text: string;
  ignoredTexts: string[];
  /** The id of the task that was last started from `text`. */
  taskId?: string;
}

const initialState: QuickAddInput = { text: '', ignoredTexts: [] };

/** Keeps the text of quick add until its task is saved, there or in the editor. */
export const quickAddInputSlice = createSlice({
  name: 'quickAddInput',
  initialState,
  reducers: {
    textChanged(state, { payload: text }: PayloadAction<string>) {
      state.text = text;
      state.ignoredTexts = state.ignoredTexts.filter(ignoredText =>
        text.includes(ignoredText),
      );
    },
    textsIgnored(state, { payload: texts }: PayloadAction<string[]>) {
      state.ignoredTexts.push(...texts);
    },
    taskStarted(state, { payload: taskId }: PayloadAction<string>) {
      state.taskId = taskId;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(cacheReplaced, () => initialState)
      .addCase(writeQueued, (state, { payload: { write } }) =>
        write.changes.some(({ id }) => id === state.taskId)
          ? initialState
          : state,
      ),
});

export const { textChanged, textsIgnored, taskStarted } =
  quickAddInputSlice.actions;
