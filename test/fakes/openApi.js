import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApi from '../../server/openapi.json';

const ajv = new Ajv({ strict: false, allErrors: true });
addFormats(ajv);
ajv.addSchema(openApi, 'openapi');

export const matchesPathTemplate = (template, path) =>
  new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(path);

const escapePointerSegment = segment =>
  encodeURIComponent(String(segment).replaceAll('/', '~1'));

const getValidationError = (pointerSegments, value) => {
  const pointer = pointerSegments.map(escapePointerSegment).join('/');
  const validate = ajv.getSchema(`openapi#/${pointer}`);
  return validate(value) ? null : ajv.errorsText(validate.errors);
};

const findOperation = (method, path) => {
  const template =
    path in openApi.paths
      ? path
      : Object.keys(openApi.paths).find(key => matchesPathTemplate(key, path));
  const operation = openApi.paths[template]?.[method.toLowerCase()];
  return operation && { template, responses: operation.responses };
};

/** Returns how a successful response violates openapi.json, or null. */
export const getResponseViolation = ({ method, path }, body) => {
  const operation = findOperation(method, path);
  if (!operation) {
    return null;
  }
  const status = Object.keys(operation.responses).find(key => key < 300);
  if (!operation.responses[status]?.content?.['application/json']) {
    return null;
  }
  const operationPointer = ['paths', operation.template, method.toLowerCase()];
  return getValidationError(
    [
      ...operationPointer,
      'responses',
      status,
      'content',
      'application/json',
      'schema',
    ],
    body,
  );
};
