const { dirname } = require('node:path');
const { pathToFileURL } = require('node:url');
const { transformSync } = require('esbuild');

/** Compiles TypeScript and ES modules to CommonJS. Unlike babel-jest, it does not hoist jest.mock. */
module.exports = {
  process(sourceText, sourcePath) {
    return transformSync(sourceText, {
      // In an .mjs file esbuild ignores __esModule, which breaks default imports of compiled modules.
      sourcefile: sourcePath.replace(/\.mjs$/, '.js'),
      loader: 'default',
      format: 'cjs',
      target: 'node24',
      jsx: 'automatic',
      sourcemap: 'external',
      // Jest resolves a dynamic import only when it is compiled to require().
      supported: { 'dynamic-import': false },
      define: {
        'import.meta.url': JSON.stringify(pathToFileURL(sourcePath).href),
        'import.meta.dirname': JSON.stringify(dirname(sourcePath)),
      },
    });
  },
};
