import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import sendFile from '@fastify/send';
import fastifyWebsocket from '@fastify/websocket';
import fastify from 'fastify';
import { PREVIEW_DIRECTORY, REPOSITORY_DIRECTORY } from '../paths';
import { preparePublicDirectory, spawnExpo } from '../processes/expo-cli';

const OUTPUT_DIRECTORY = join(PREVIEW_DIRECTORY, 'dist');
const SOURCE_HASH_PATH = join(OUTPUT_DIRECTORY, 'source-hash.txt');
const SOURCE_PATTERNS = [
  'package-lock.json',
  'apps/mobile/{assets,src}/**/*.*',
  'packages/*/src/**/*.*',
  'dev/preview/{*.*,adapters/*,static/*}',
];

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the preview on a free port. Metro runs only if a source changed since the last export. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const sourceHash = computeSourceHash();
  if (!existsSync(SOURCE_HASH_PATH) || readFileSync(SOURCE_HASH_PATH, 'utf8') !== sourceHash) {
    await exportPreview();
    writeFileSync(SOURCE_HASH_PATH, sourceHash);
  }

  const server = fastify({ forceCloseConnections: true });
  // A development bundle logs an error unless it can connect to these sockets of Metro.
  await server.register(fastifyWebsocket);
  for (const path of ['/hot', '/message']) server.get(path, { websocket: true }, () => {});
  server.get<{ Params: { '*': string } }>('/*', async ({ params, raw }, reply) => {
    // A path without an extension is one of the app's routes.
    const path = extname(params['*']) === '' ? 'index.html' : encodeURI(params['*']);
    const { statusCode, headers, stream } = await sendFile(raw, path, { root: OUTPUT_DIRECTORY });
    return reply.code(statusCode).headers(headers).send(stream);
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => server.close() };
}

function computeSourceHash(): string {
  const hash = createHash('sha256');
  const paths = globSync(SOURCE_PATTERNS, { cwd: REPOSITORY_DIRECTORY, exclude: ['**/*.test.*'] });
  for (const path of paths.sort()) {
    hash.update(path).update(readFileSync(join(REPOSITORY_DIRECTORY, path)));
  }
  return hash.digest('hex');
}

/** A development bundle, because only that one logs React's warnings. */
async function exportPreview(): Promise<void> {
  const expo = spawnExpo({
    projectDirectory: PREVIEW_DIRECTORY,
    args: ['export', '--platform', 'web', '--dev', '--max-workers', '2'],
    environment: { CI: '1', NODE_ENV: 'development', ...preparePublicDirectory(PREVIEW_DIRECTORY) },
  });
  expo.stdout.resume();
  const [errorOutput, [exitCode]] = await Promise.all([text(expo.stderr), once(expo, 'exit')]);
  if (exitCode !== 0) throw new Error(`expo export exited with ${exitCode}:\n${errorOutput}`);
}
