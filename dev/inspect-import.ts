// Runs the app's importer on a file with its default choices and prints a summary as JSON.
import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { CURRENCY_DECIMAL_COUNT } from '@planner/core/attributes/value-schema';
import { createPreview, getPreviewError } from '@planner/core/import/create-preview';
import { decodeFile } from '@planner/core/import/decode-file';
import { ImportError } from '@planner/core/import/import-error';
import { readDocument } from '@planner/core/import/read-document';
import type { ImportPreview } from '@planner/core/import/types';
import { getItemDepths } from '@planner/core/model/item-depths';
import { addDecimals, toPlainText, ZERO, type Decimal } from '@planner/core/numbers/decimal';
import { computeRollup } from '@planner/core/rollup/compute-rollup';

// Stands in for the device's settings, so that the output is the same on every machine.
const IMPORT_OPTIONS = { currencyCode: 'USD', locale: 'en-US' };

async function readPreview(filePath: string): Promise<ImportPreview> {
  const bytes = await readFile(filePath).catch((cause: Error) => {
    throw new ImportError(cause.message, { cause });
  });
  const document = await readDocument(decodeFile(bytes, filePath), basename(filePath));
  const preview = await createPreview(document, IMPORT_OPTIONS);
  const previewError = getPreviewError(preview);
  if (previewError) throw new ImportError(previewError);
  return preview;
}

/** The preview's questions are warnings here, since nobody answers them. */
function listWarnings({ questions, warnings }: ImportPreview): string[] {
  return [
    ...questions.map(({ prompt, options, selectedValue }) => {
      const selectedOption = options.find((option) => option.value === selectedValue);
      return `${prompt} Assumed: ${selectedOption?.label}`;
    }),
    ...warnings.flatMap(({ title, count, details }) => {
      const remainder = count > details.length ? [`${count - details.length} more`] : [];
      return [...details, ...remainder].map((detail) => `${title}: ${detail}`);
    }),
  ];
}

async function summarizePreview(preview: ImportPreview): Promise<object> {
  const items = preview.lists.flatMap((list) => list.content.items);
  const rollups = await Promise.all(preview.lists.map((list) => computeRollup(list.content)));
  const amountsByCurrency = new Map<string, Decimal>();
  for (const { currencyCode, amount } of rollups.flatMap((rollup) => rollup.totals)) {
    const previousAmount = amountsByCurrency.get(currencyCode) ?? ZERO;
    amountsByCurrency.set(currencyCode, addDecimals(previousAmount, amount));
  }
  return {
    itemCount: items.length,
    maxDepth: getItemDepths(items).reduce((maxDepth, depth) => Math.max(maxDepth, depth), 0),
    checkedCount: items.filter((item) => item.checked).length,
    parts: rollups
      .flatMap((rollup) => rollup.parts)
      .map(({ title, quantity }) => ({ title, quantity: toPlainText(quantity) })),
    totals: Array.from(amountsByCurrency, ([currencyCode, amount]) => ({
      currencyCode,
      amount: toPlainText(amount, CURRENCY_DECIMAL_COUNT),
    })),
    warnings: listWarnings(preview),
  };
}

async function main(): Promise<void> {
  const filePath = process.argv[2];
  if (!filePath) throw new ImportError('Usage: npm run --silent inspect-import -- FILE');
  // npm runs scripts in the repository root, and INIT_CWD is the caller's directory.
  const preview = await readPreview(resolve(process.env.INIT_CWD ?? '.', filePath));
  console.log(JSON.stringify(await summarizePreview(preview), null, 2));
}

main().catch((error: unknown) => {
  console.error(error instanceof ImportError ? error.message : error);
  process.exitCode = 1;
});
