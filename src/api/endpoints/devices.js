import { api } from '../baseApi';
import { buildDelete, buildPost, buildPut } from '../requests';

// Signing out waits for this request, so it must fail fast.
const UNREGISTER_TIMEOUT_MS = 3_000;

const devicesApi = api.injectEndpoints({
  endpoints: build => ({
    registerDevice: build.mutation({
      query: deviceToken => buildPut(`/devices/${deviceToken}`),
    }),
    unregisterDevice: build.mutation({
      query: deviceToken => ({
        ...buildDelete(`/devices/${deviceToken}`),
        timeout: UNREGISTER_TIMEOUT_MS,
      }),
    }),
    acknowledgeNotification: build.mutation({
      query: notificationId =>
        buildPost(`/notifications/${notificationId}/acknowledge`),
    }),
  }),
});

export const { useRegisterDeviceMutation, useUnregisterDeviceMutation } =
  devicesApi;
