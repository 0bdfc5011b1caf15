import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  isOnline: boolean;
  hasSyncFailed: boolean;
  hasStorageFailed: boolean;
}

const initialState: ConnectionState = {
  isOnline: true,
  hasSyncFailed: false,
  hasStorageFailed: false,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(state, action: PayloadAction<Partial<ConnectionState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;

export function selectIsServerReachable({
  connection,
}: {
  connection: ConnectionState;
}): boolean {
  return connection.isOnline && !connection.hasSyncFailed;
}
