import { createAction } from '@reduxjs/toolkit';

import { toApiError } from './apiError';

export const tokenRejected = createAction('session/tokenRejected');

const serializeParams = (params = {}) =>
  Object.fromEntries(
    Object.entries(params)
      .map(([name, value]) => [
        name,
        Array.isArray(value) ? value.join(',') : value,
      ])
      .filter(([, value]) => ![undefined, null, false, ''].includes(value)),
  );

/**
 * Sends one request with the session's token.
 * @param {string | import('axios').AxiosRequestConfig} request URL or config.
 */
export const baseQuery = async (
  request,
  { dispatch, extra, getState, signal },
) => {
  const config = typeof request === 'string' ? { url: request } : request;
  const { token } = getState().session;
  try {
    const response = await extra.httpClient.request({
      ...config,
      params: serializeParams(config.params),
      headers: {
        ...config.headers,
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      signal,
    });
    return { data: response.status === 204 ? null : response.data };
  } catch (axiosError) {
    const error = toApiError(axiosError);
    if (error.code === 'unauthorized' && token) {
      dispatch(tokenRejected(token));
    }
    return { error };
  }
};
