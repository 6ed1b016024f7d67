import { AxiosError } from 'axios';

/**
 * @typedef {object} ApiError
 * @property {number | null} status HTTP status, or null with no response.
 * @property {string} code
 * @property {Record<string, string> | null} fields
 * @property {object | null} details
 */

const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

// A reverse proxy sends these statuses without the API's error body.
const PROXY_ERROR_CODES = {
  413: 'payloadTooLarge',
  429: 'rateLimited',
  502: 'serviceUnavailable',
  503: 'serviceUnavailable',
  504: 'serviceUnavailable',
};

/**
 * Converts an axios error to a serializable one that holds no request data.
 * @returns {ApiError}
 */
export const toApiError = ({ code, response }) => {
  if (!response) {
    return {
      status: null,
      code: TIMEOUT_CODES.includes(code) ? 'timeout' : 'networkError',
      fields: null,
      details: null,
    };
  }
  const { status, data } = response;
  return {
    status,
    code: data?.code ?? PROXY_ERROR_CODES[status] ?? 'internalError',
    fields: data?.fields ?? null,
    details: data?.details ?? null,
  };
};
