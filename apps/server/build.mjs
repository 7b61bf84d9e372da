import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// @planner/core is TypeScript source, so it is bundled. The server's other dependencies load from
// node_modules, because some of them have native addons or read their own files.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/change-sync-epoch.ts'],
  outdir: 'dist',
  bundle: true,
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@planner/core'),
  platform: 'node',
  target: 'node24',
  format: 'cjs',
  sourcemap: true,
  logLevel: 'info',
});
