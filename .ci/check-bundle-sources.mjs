// Fails if a production bundle in the output directory of `expo export` contains tooling.
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ENTRY_SOURCE = '/apps/mobile/index.tsx';
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|benchmark)\/|^\/(apps|packages)\/.*\.test\.tsx?$/;

/** Metro writes an index map with one section per module. */
function readSources(mapPath) {
  const { sections } = JSON.parse(readFileSync(mapPath, 'utf8'));
  return sections.flatMap((section) => section.map.sources);
}

const [outputDirectory] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const sources = globSync(join(outputDirectory, '_expo/static/js', platform, '*.map')).flatMap(
    readSources,
  );
  // The pattern matches only while the source paths are relative to the repository root.
  assert(sources.includes(ENTRY_SOURCE), `No ${platform} source map lists ${ENTRY_SOURCE}`);

  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  assert(toolingSources.length === 0, `The ${platform} bundle contains ${toolingSources}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or benchmark/`);
}
