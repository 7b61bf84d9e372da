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
import { ATTRIBUTE_TYPES_BY_SEMANTIC_TYPE, hasSameSemantics } from './semantic-defs';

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
  /** Undefined until the user chooses, and the name decides. */
  semanticType?: SemanticType | null;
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
    semanticType: yup.string().oneOf(SEMANTIC_TYPES).nullable(),
  });
}

const NAME_PATTERNS_BY_SEMANTIC_TYPE: Record<SemanticType, RegExp> = {
  quantity: /^(quantity|qty)$/i,
  unit: /^units?$/i,
  price: /\b(price|cost)\b/i,
  packSize: /^(price per|pack size)$/i,
};

function inferSemanticType(
  draft: AttributeDefDraft,
  otherDefs: readonly AttributeDefDraft[],
): SemanticType | null {
  const inferredType = SEMANTIC_TYPES.find(
    (semanticType) =>
      ATTRIBUTE_TYPES_BY_SEMANTIC_TYPE[semanticType].includes(draft.type) &&
      NAME_PATTERNS_BY_SEMANTIC_TYPE[semanticType].test(draft.name.trim()) &&
      !otherDefs.some((def) => hasSameSemantics(def, { ...draft, semanticType })),
  );
  return inferredType ?? null;
}

export function toAttributeDefDraft(
  id: string,
  values: NewAttributeValues,
  otherDefs: readonly AttributeDefDraft[],
): AttributeDefDraft {
  const { name, type, semanticType, currencyCode, optionLines } = values;
  const draft = {
    id,
    name,
    type,
    ...(type === 'currency' && { currencyCode }),
    ...(type === 'choice' && { options: splitOptionLines(optionLines) }),
  };
  return {
    ...draft,
    semanticType: semanticType === undefined ? inferSemanticType(draft, otherDefs) : semanticType,
  };
}
