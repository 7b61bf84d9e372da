import * as fc from 'fast-check';

const unusualValues = fc.constantFrom<unknown>(
  ...[null, true, '', ' ', '\0', '\uD800', 'x'.repeat(6_000), '${path}'],
  ...[-1, 0.5, 2 ** 31, 2 ** 53, 1e308, 1e-320],
  ...[[], [null], [[]], {}, { afterId: null }],
);
export const malformedValues = fc.oneof(unusualValues, fc.jsonValue({ maxDepth: 3 }));

/** Replaces one value of `json`, at any depth, with one of `replacements`. */
export function corruptJson(json: unknown, replacements = malformedValues): fc.Arbitrary<unknown> {
  if (typeof json !== 'object' || json === null) return replacements;
  const corruptedCopies = Object.entries(json).map(([key, value]) =>
    corruptJson(value, replacements).map((corrupted) =>
      Object.assign(Array.isArray(json) ? [] : {}, json, { [key]: corrupted }),
    ),
  );
  return fc.oneof(replacements, ...corruptedCopies);
}
