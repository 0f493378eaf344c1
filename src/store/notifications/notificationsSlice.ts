import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionStatus } from '../../services/notifier';

interface NotificationsState {
  /** Null until the system has been asked. */
  permission: PermissionStatus | null;
  /** The link path of the screen being looked at, or null while the app is in the background. */
  visiblePath: string | null;
}

const initialState: NotificationsState = { permission: null, visiblePath: null };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionChanged: (state, { payload }: PayloadAction<PermissionStatus>) => {
      state.permission = payload;
    },
    visiblePathChanged: (state, { payload }: PayloadAction<string | null>) => {
      state.visiblePath = payload;
    },
  },
  selectors: {
    selectPermission: (state) => state.permission,
    selectVisiblePath: (state) => state.visiblePath,
  },
});

export const { permissionChanged, visiblePathChanged } = notificationsSlice.actions;
export const { selectPermission, selectVisiblePath } = notificationsSlice.selectors;
