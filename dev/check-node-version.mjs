// Runs before tsx loads anything, so it must work on old versions of Node and without node_modules.
import { readFileSync } from 'node:fs';

const { engines } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
const minimumMajorVersion = Number(/\d+/.exec(engines.node)[0]);

if (parseInt(process.versions.node, 10) < minimumMajorVersion) {
  console.error(
    `This is Node ${process.versions.node}. Install Node ${minimumMajorVersion} or later, then run npm ci again.`,
  );
  process.exit(1);
}
