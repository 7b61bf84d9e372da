import * as yup from 'yup';
import { MAX_OPTIONS_PER_CHOICE } from '../limits';
import type { AttributeDefDraft } from '../model/drafts';
import {
  attributeNameSchema,
  choiceOptionSchema,
  currencyCodeSchema,
  getValidationError,
} from '../model/field-schemas';
import {
  ATTRIBUTE_TYPES,
  SEMANTIC_TYPES,
  type AttributeType,
  type SemanticType,
} from '../model/types';
import { REJECTION_MESSAGES } from '../operations/outcome';

// Forms apply these rules and operations do not, since two offline devices can pick the same text.
// The messages in this file are shown beside form fields.

function requireUniqueText(
  schema: yup.StringSchema<string>,
  takenTexts: readonly string[],
  message: string,
): yup.StringSchema<string> {
  return schema.test('unique', message, (text) =>
    takenTexts.every((takenText) => takenText.toLowerCase() !== text.toLowerCase()),
  );
}

/** Currency attributes may share a name, as one "Price" per currency does. */
export function createNameSchema(
  type: AttributeType,
  otherDefs: readonly AttributeDefDraft[],
): yup.StringSchema<string> {
  const takenNames = otherDefs
    .filter((def) => type !== 'currency' || def.type !== 'currency')
    .map((def) => def.name);
  return requireUniqueText(attributeNameSchema, takenNames, 'Another attribute has this name.');
}

export function createOptionSchema(otherOptions: readonly string[]): yup.StringSchema<string> {
  return requireUniqueText(choiceOptionSchema, otherOptions, 'This is already an option.').test(
    'optionCount',
    `${REJECTION_MESSAGES.tooManyOptions}.`,
    () => otherOptions.length < MAX_OPTIONS_PER_CHOICE,
  );
}

/** Returns one option per non-blank line of `text`, without repeats. */
function splitOptionLines(text: string): string[] {
  const lines = text.split('\n').map((line) => line.trim());
  return [...new Set(lines)].filter((line) => line !== '');
}

const optionsSchema = yup
  .array(choiceOptionSchema)
  .max(MAX_OPTIONS_PER_CHOICE, `${REJECTION_MESSAGES.tooManyOptions}.`);

export interface NewAttributeValues {
  name: string;
  type: AttributeType;
  /** Ignored unless `type` is `choice`. */
  optionLines: string;
  /** Ignored unless `type` is `currency`. */
  currencyCode: string;
  semanticType: SemanticType | null;
}

export function createNewAttributeSchema(
  otherDefs: readonly AttributeDefDraft[],
): yup.ObjectSchema<NewAttributeValues> {
  return yup.object({
    name: yup
      .string()
      .defined()
      .when('type', ([type]) => createNameSchema(type as AttributeType, otherDefs).trim()),
    type: yup.string().defined().oneOf(ATTRIBUTE_TYPES),
    optionLines: yup
      .string()
      .defined()
      .test('options', (text, { parent, createError }) => {
        if ((parent as NewAttributeValues).type !== 'choice') return true;
        const message = getValidationError(optionsSchema, splitOptionLines(text));
        return message === null || createError({ message });
      }),
    currencyCode: currencyCodeSchema,
    semanticType: yup.string().defined().oneOf(SEMANTIC_TYPES).nullable(),
  });
}

export function toAttributeDefDraft(id: string, values: NewAttributeValues): AttributeDefDraft {
  const { name, type, semanticType, currencyCode, optionLines } = values;
  return {
    id,
    name,
    type,
    semanticType,
    ...(type === 'currency' && { currencyCode }),
    ...(type === 'choice' && { options: splitOptionLines(optionLines) }),
  };
}
