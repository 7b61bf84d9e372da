import * as yup from 'yup';
import { MAX_NUMERIC_VALUE, MAX_TEXT_VALUE_LENGTH } from '../limits';
import type { AttributeDefDraft } from '../model/drafts';
import { createCachingValidator, createRequiredTextSchema } from '../model/field-schemas';

// The messages in this file are shown beside form fields.

export const NUMBER_DECIMAL_COUNT = 3;
export const CURRENCY_DECIMAL_COUNT = 2;

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

function createDecimalSchema(decimalCount: number): yup.NumberSchema<number> {
  return yup
    .number()
    .typeError('Enter a number.')
    .defined()
    .min(0, "This can't be less than 0.")
    .max(MAX_NUMERIC_VALUE, `This can be at most ${MAX_NUMERIC_VALUE.toLocaleString('en-US')}.`)
    .test(
      'decimalCount',
      `Use up to ${decimalCount} decimals.`,
      (value) => typeof value !== 'number' || roundToDecimals(value, decimalCount) === value,
    );
}

function isCalendarDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const date = new Date(`${text}T00:00:00Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(text);
}

export const numberValueSchema = createDecimalSchema(NUMBER_DECIMAL_COUNT);
const packSizeSchema = numberValueSchema.moreThan(0, 'This must be more than 0.');
const currencyValueSchema = createDecimalSchema(CURRENCY_DECIMAL_COUNT);
const textValueSchema = createRequiredTextSchema(
  'A value',
  MAX_TEXT_VALUE_LENGTH,
  'Enter a value.',
);
const dateValueSchema = yup
  .string()
  .defined()
  .test('calendarDate', 'Enter a valid date.', isCalendarDate);
const booleanValueSchema = yup.boolean().defined();

export function getValueSchema(def: AttributeDefDraft): yup.Schema {
  switch (def.type) {
    case 'text':
      return textValueSchema;
    case 'number':
      return def.semanticType === 'packSize' ? packSizeSchema : numberValueSchema;
    case 'currency':
      return currencyValueSchema;
    case 'choice':
      return yup
        .string()
        .defined()
        .oneOf(def.options ?? [], 'Choose one of the options.');
    case 'date':
      return dateValueSchema;
    case 'boolean':
      return booleanValueSchema;
  }
}

export type ValueValidator = (def: AttributeDefDraft, value: unknown) => string | null;

/** Returns a validator for many values of one list. */
export function createValueValidator(): ValueValidator {
  const validatorsByDefId = new Map<string, (value: unknown) => string | null>();
  return (def, value) => {
    const getError = validatorsByDefId.get(def.id) ?? createCachingValidator(getValueSchema(def));
    validatorsByDefId.set(def.id, getError);
    return getError(value);
  };
}
