import { generateId } from '../model/ids';
import { validateOperation } from './operation';

const DRAFT = { id: generateId(), parentId: generateId(), title: 'Milk' };

function validateItems(items: unknown[]) {
  return validateOperation({ name: 'createItems', args: { items } });
}

test('accepts drafts with repeated values', () => {
  expect(validateItems([DRAFT, { ...DRAFT, id: generateId(), values: {} }])).toBeNull();
});

test.each([
  ['null', null],
  ['an array', []],
  ['an unknown field', { ...DRAFT, sortKey: 'a0' }],
  ['a missing field', { ...DRAFT, title: undefined }],
  ["another field's valid value", { ...DRAFT, id: 'Milk' }],
  ['values that are an array', { ...DRAFT, values: [] }],
])('rejects %s after a valid draft', (_description, draft) => {
  expect(validateItems([DRAFT, draft])).toMatchObject({ code: 'invalid' });
});
