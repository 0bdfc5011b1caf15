import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The path of the latest deep link, until the signed-in navigator opens it. */
export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState: null as string | null,
  reducers: {
    linkReceived: (_state, action: PayloadAction<string>) => action.payload,
    linkOpened: () => null,
  },
});

export const { linkOpened, linkReceived } = pendingLinkSlice.actions;
