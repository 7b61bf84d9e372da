import { hashSecret, verifySecret } from './secrets';

test('hashes with Argon2id', async () => {
  expect(await hashSecret('correct horse')).toMatch(/^\$argon2id\$/);
});

test('accepts the decomposed form of a composed secret', async () => {
  const secretHash = await hashSecret('caf\u00e9 au lait');

  expect(await verifySecret(secretHash, 'cafe\u0301 au lait')).toBe(true);
});

test('rejects a different secret', async () => {
  expect(await verifySecret(await hashSecret('correct horse'), 'Correct horse')).toBe(false);
});

test('rejects every secret when secretHash is null', async () => {
  expect(await verifySecret(null, '')).toBe(false);
});
