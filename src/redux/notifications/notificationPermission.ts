import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '@/platform/notifications';
import type { AppThunk } from '@/app/store';

const initialState: NotificationPermission = {
  status: 'undetermined',
  allowsExactAlarms: true,
};

export const notificationPermissionSlice = createSlice({
  name: 'notificationPermission',
  initialState,
  reducers: {
    permissionChecked(state, action: PayloadAction<NotificationPermission>) {
      Object.assign(state, action.payload);
    },
  },
});

const { permissionChecked } = notificationPermissionSlice.actions;

export function checkNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    dispatch(
      permissionChecked(
        await platform.notificationPermissions.checkPermission(),
      ),
    );
  };
}
