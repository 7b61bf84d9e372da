import * as yup from 'yup';
import {
  MAX_ATTRIBUTE_NAME_LENGTH,
  MAX_CHOICE_OPTION_LENGTH,
  MAX_ITEM_TITLE_LENGTH,
  MAX_LIST_TITLE_LENGTH,
  MAX_NOTES_LENGTH,
} from '../limits';
import { countCodePoints } from '../text/clean-text';

// The messages in this file are shown beside form fields.

export function createTextSchema(label: string, maxLength: number): yup.StringSchema<string> {
  return yup
    .string()
    .defined()
    .test(
      'maxLength',
      `${label} can have up to ${maxLength.toLocaleString('en-US')} characters.`,
      (text) =>
        typeof text !== 'string' || text.length <= maxLength || countCodePoints(text) <= maxLength,
    );
}

export function createRequiredTextSchema(
  label: string,
  maxLength: number,
  blankMessage: string,
): yup.StringSchema<string> {
  return createTextSchema(label, maxLength).matches(/\S/, blankMessage);
}

/** A yup transform. yup's own `trim()` throws a TypeError for a value that is not a string. */
export function trimIfString(value: unknown): unknown {
  return typeof value === 'string' ? value.trim() : value;
}

export const listTitleSchema = createRequiredTextSchema(
  'A list title',
  MAX_LIST_TITLE_LENGTH,
  'Enter a title.',
);
export const itemTitleSchema = createRequiredTextSchema(
  'A title',
  MAX_ITEM_TITLE_LENGTH,
  'Enter a title.',
);
export const notesSchema = createTextSchema('Notes', MAX_NOTES_LENGTH);
export const attributeNameSchema = createRequiredTextSchema(
  'A name',
  MAX_ATTRIBUTE_NAME_LENGTH,
  'Enter a name.',
);
export const choiceOptionSchema = createRequiredTextSchema(
  'An option',
  MAX_CHOICE_OPTION_LENGTH,
  'Enter an option.',
);
export const currencyCodeSchema = yup
  .string()
  .defined()
  .matches(/^[A-Z]{3}$/, 'Enter a three-letter currency code, such as EUR.');

export const ID_PATTERN = /^[\w-]{21}$/;

export const idSchema = yup
  .string()
  .defined()
  .matches(ID_PATTERN, '${path} must be a 21-character id');

// A definition id is used as an object key, so it must not shadow a member of Object.prototype.
export const defIdSchema = yup
  .string()
  .defined()
  .matches(/^[\w-]{1,21}$/, '${path} must be an id of 1 to 21 characters')
  .notOneOf(Object.getOwnPropertyNames(Object.prototype));

/** Returns the first message of `schema` for `value`, or null if `value` is valid without coercion. */
export function getValidationError(schema: yup.Schema, value: unknown): string | null {
  try {
    schema.validateSync(value, { strict: true, disableStackTrace: true });
    return null;
  } catch (error) {
    if (yup.ValidationError.isError(error)) return error.message;
    throw error;
  }
}

/**
 * Returns `getValidationError` for one schema, with a cache of the valid primitive values. Most values
 * of an import repeat, and yup is slow without a JIT.
 */
export function createCachingValidator(schema: yup.Schema): (value: unknown) => string | null {
  const validValues = new Set<unknown>();
  return (value) => {
    if (validValues.has(value)) return null;
    const error = getValidationError(schema, value);
    if (error === null && typeof value !== 'object') validValues.add(value);
    return error;
  };
}
