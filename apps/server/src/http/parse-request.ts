import { cleanText } from '@planner/core/text/clean-text';
import * as yup from 'yup';
import { createInvalidRequestError } from './errors';

/** Far above the depth of any valid request, and far below what overflows the stack. */
const MAX_JSON_DEPTH = 32;

/**
 * Cleans the text in a body, query or params object, casts it to `schema` and drops unknown fields.
 * Throws a 400 `HttpError` that names the invalid field.
 */
export function parseRequest<Parsed>(schema: yup.Schema<Parsed>, input: unknown): Parsed {
  assertJsonObject(input);
  const sanitizedInput = sanitizeJson(input, []);
  try {
    return schema.validateSync(sanitizedInput, { stripUnknown: true, disableStackTrace: true });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    throw createInvalidRequestError(error.path || 'body', error.message);
  }
}

export function assertJsonObject(input: unknown): asserts input is Record<string, unknown> {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    throw createInvalidRequestError('body', 'body must be a JSON object');
  }
}

/** Returns a copy with clean text. It refuses a key such as `toString`, for which yup throws a TypeError. */
function sanitizeJson(value: unknown, path: string[]): unknown {
  if (typeof value === 'string') return cleanText(value);
  if (typeof value !== 'object' || value === null) return value;
  if (path.length >= MAX_JSON_DEPTH) {
    const field = path.join('.');
    throw createInvalidRequestError(field, `${field} is nested ${MAX_JSON_DEPTH} levels deep`);
  }
  const copy = (Array.isArray(value) ? [] : {}) as Record<string, unknown>;
  for (const [key, child] of Object.entries(value)) {
    path.push(key);
    if (key in Object.prototype) {
      const field = path.join('.');
      throw createInvalidRequestError(field, `${field} is a reserved name`);
    }
    copy[key] = sanitizeJson(child, path);
    path.pop();
  }
  return copy;
}
