import axios, { AxiosError } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { getResponseViolation, matchesPathTemplate } from './openApi';

// A route is a method and a path template, such as 'POST /orders/{id}/cancel'.
let handlers = [];
let requests = [];
let violations = [];

const matchesRoute = (route, request) =>
  matchesPathTemplate(route, `${request.method} ${request.path}`);

const isJsonRequest = config =>
  String(config.headers['Content-Type']).includes('json') && config.data;

const handleRequest = config => {
  const request = {
    method: config.method.toUpperCase(),
    path: config.url,
    params: config.params,
    headers: config.headers,
    timeout: config.timeout,
    body: isJsonRequest(config) ? JSON.parse(config.data) : config.data,
    reportUploadProgress: progress => config.onUploadProgress({ progress }),
  };
  requests.push(request);
  const handler = handlers.findLast(({ route }) =>
    matchesRoute(route, request),
  );
  return handler
    ? handler.respond(request)
    : [404, { code: 'notFound', message: `no fake for ${request.path}` }];
};

const createResponder = (body, status) => async request => {
  const data = await (typeof body === 'function' ? body(request) : body);
  const violation = status >= 400 ? null : getResponseViolation(request, data);
  if (violation) {
    violations.push(`${request.method} ${request.path}: ${violation}`);
  }
  return [status ?? (data === undefined ? 204 : 200), data];
};

const addHandler = (route, respond) => {
  handlers.push({ route, respond });
};

const addTransportError = (route, code) =>
  addHandler(route, () => Promise.reject(new AxiosError(code, code)));

// Every axios instance created from here on inherits this adapter.
new MockAdapter(axios).onAny().reply(handleRequest);

export const fakeApi = {
  on: (route, body, status) => addHandler(route, createResponder(body, status)),
  /** Like `on`, but any other handler of the route takes precedence. */
  onDefault: (route, body) => {
    handlers.unshift({ route, respond: createResponder(body) });
  },
  fail: (route, status, error) =>
    addHandler(route, () => [status, { message: 'fake error', ...error }]),
  disconnect: route => addTransportError(route, AxiosError.ERR_NETWORK),
  timeOut: route => addTransportError(route, AxiosError.ECONNABORTED),
  getAllRequests: () => requests,
  getRequests: route =>
    requests.filter(request => matchesRoute(route, request)),
};

afterEach(() => {
  const foundViolations = [...new Set(violations)];
  handlers = [];
  requests = [];
  violations = [];
  if (foundViolations.length > 0) {
    throw new Error(
      `responses violate openapi.json:\n${foundViolations.join('\n')}`,
    );
  }
});
