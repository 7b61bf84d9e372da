import { MAX_IMPORT_FILE_BYTES } from '../limits';
import { decodeFile } from './decode-file';

test('decodes UTF-8 without its byte order mark', () => {
  expect(decodeFile(Buffer.from('\ufeffKäse'))).toBe('Käse');
});

test.each(['latin1', 'utf16le'] as const)('names the encoding as the cause for %s', (encoding) => {
  expect(() => decodeFile(Buffer.from('Käse', encoding))).toThrow(/isn't UTF-8/);
});

test('names the size limit', () => {
  expect(() => decodeFile(new Uint8Array(MAX_IMPORT_FILE_BYTES + 1))).toThrow(/up to 20 MB/);
});
