const createRequestBuilder = method => (url, data) => ({ method, url, data });

export const buildPost = createRequestBuilder('POST');
export const buildPut = createRequestBuilder('PUT');
export const buildPatch = createRequestBuilder('PATCH');
export const buildDelete = createRequestBuilder('DELETE');
export const buildGet = (url, params) => ({ url, params });

export const getItems = page => page.items;
