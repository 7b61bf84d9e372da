import * as fc from 'fast-check';
import { importText } from '../../../../test/support/import-results';
import { getValueSchema } from '../attributes/value-schema';
import type { ListContent } from '../model/drafts';
import { getValidationError } from '../model/field-schemas';
import { getAttributeDefError } from '../operations/attribute-def-draft';
import { createItems } from '../operations/create-items';
import { createList } from '../operations/create-list';
import { ImportError } from './import-error';
import { COLUMN_ROLES } from './types';

const SEED = 20_270_110;
const COLUMN_COUNT = 5;

// prettier-ignore
const headerArbitrary = fc.constantFrom(
  'Name', 'Qty', 'Unit', 'Price', 'Price (USD)', 'Total', 'Price per', 'Currency', 'Level', 'Pos',
  'Done', 'Notes', 'Extra', '', '__proto__', 'h'.repeat(50),
);
const cellArbitrary = fc.oneof(
  // prettier-ignore
  fc.constantFrom(
    '', '0', '1', '1.1', '1,000', '0.0001', '1/3', '-2', '1e99', '999999999.9999', '$4', '5 €',
    'yes', '01/02/2027', '\u00a0', '\ud800', 't'.repeat(1_001), 'n'.repeat(5_001),
  ),
  fc.double({ min: 0, max: 2e9, noNaN: true }).map(String),
  fc.string({ unit: 'binary', maxLength: 6 }),
);

function formatRow(cells: string[]): string {
  return cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(',');
}

function getSchemaErrors(title: string, { attributeDefs, items }: ListContent): string[] {
  const priceDefs = attributeDefs.filter((def) => def.semanticType === 'price');
  return [
    getValidationError(createList.argsSchema, { title, template: 'blank', attributeDefs }),
    ...attributeDefs.map(getAttributeDefError),
    ...items.flatMap(({ values = {}, ...item }) => [
      getValidationError(createItems.argsSchema, { items: [item] }),
      priceDefs.filter((def) => def.id in values).length > 1 ? 'several prices' : null,
      ...Object.entries(values).map(([defId, value]) => {
        const def = attributeDefs.find((candidate) => candidate.id === defId);
        return def ? getValidationError(getValueSchema(def), value) : `unknown defId ${defId}`;
      }),
    ]),
  ].filter((error) => error !== null);
}

test('any table under any column roles is refused or passes the operation schemas', async () => {
  const rowLength = { minLength: COLUMN_COUNT, maxLength: COLUMN_COUNT };
  await fc.assert(
    fc.asyncProperty(
      fc.array(headerArbitrary, rowLength),
      fc.array(fc.array(cellArbitrary, rowLength), { minLength: 1, maxLength: 5 }),
      fc.dictionary(fc.nat(COLUMN_COUNT).map(String), fc.constantFrom(...COLUMN_ROLES)),
      async (headers, rows, rolesByColumnIndex) => {
        const lines = [headers, ...rows].map(formatRow);
        try {
          const { title, content } = await importText('a.csv', lines, { rolesByColumnIndex });
          expect(getSchemaErrors(title, content)).toEqual([]);
        } catch (error) {
          if (!(error instanceof ImportError)) throw error;
        }
      },
    ),
    { seed: SEED, numRuns: 500 },
  );
});
