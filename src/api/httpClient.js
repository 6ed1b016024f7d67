import axios from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

export const createHttpClient = apiUrl =>
  axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
