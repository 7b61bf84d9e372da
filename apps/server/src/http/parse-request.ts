import { cleanJson } from '@planner/core/text/clean-text';
import * as yup from 'yup';
import { createInvalidRequestError } from './errors';

/** Far above the depth of any valid request, and far below what overflows the stack. */
const MAX_JSON_DEPTH = 32;

/**
 * Cleans the text in a body, query or params object, casts it to `schema` and drops unknown fields.
 * Throws a 400 `HttpError` that names the invalid field.
 */
export function parseRequest<Parsed>(schema: yup.Schema<Parsed>, input: unknown): Parsed {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    throw createInvalidRequestError('body', 'body must be a JSON object');
  }
  assertSafeStructure(input, []);
  try {
    return schema.validateSync(cleanJson(input), { stripUnknown: true, disableStackTrace: true });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    throw createInvalidRequestError(error.path || 'body', error.message);
  }
}

/** yup throws a TypeError for a key such as `toString`, and `cleanJson` is recursive. */
function assertSafeStructure(value: unknown, path: string[]): void {
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= MAX_JSON_DEPTH) {
    const field = path.join('.');
    throw createInvalidRequestError(field, `${field} is nested ${MAX_JSON_DEPTH} levels deep`);
  }
  for (const [key, child] of Object.entries(value)) {
    path.push(key);
    if (key in Object.prototype) {
      const field = path.join('.');
      throw createInvalidRequestError(field, `${field} is a reserved name`);
    }
    assertSafeStructure(child, path);
    path.pop();
  }
}
