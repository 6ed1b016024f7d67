import { createSlice, nanoid } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({
    installationId: nanoid(),
    languageOverride: null,
    notificationPermission: null,
  }),
  reducers: {
    languageOverrideChanged: (state, { payload: language }) => {
      state.languageOverride = language;
    },
    notificationPermissionChanged: (state, { payload: status }) => {
      state.notificationPermission = status;
    },
  },
  selectors: {
    selectInstallationId: state => state.installationId,
    selectLanguageOverride: state => state.languageOverride,
    selectNotificationPermission: state => state.notificationPermission,
  },
});

export const { languageOverrideChanged, notificationPermissionChanged } =
  deviceSlice.actions;
export const {
  selectInstallationId,
  selectLanguageOverride,
  selectNotificationPermission,
} = deviceSlice.selectors;
