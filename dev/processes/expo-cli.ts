import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { PREVIEW_DIRECTORY } from '../paths';

/** Relative to the Expo project. It is git-ignored, because it holds copies of packages. */
const PUBLIC_DIRECTORY = '.expo/public';

interface ExpoCommand {
  projectDirectory: string;
  args: string[];
  environment?: Record<string, string>;
}

export function spawnExpo(command: ExpoCommand): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...command.args], {
    cwd: command.projectDirectory,
    // The root tsconfig.json covers every project, so Expo must not write another.
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...command.environment,
    },
  });
}

/** Copies the files that the browser loads outside the bundle. Returns Expo's setting for them. */
export function preparePublicDirectory(projectDirectory: string): Record<string, string> {
  const publicDirectory = join(projectDirectory, PUBLIC_DIRECTORY);
  const sqliteDirectory = dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
  const interDirectory = dirname(require.resolve('@fontsource-variable/inter/index.css'));

  rmSync(publicDirectory, { recursive: true, force: true });
  cpSync(join(PREVIEW_DIRECTORY, 'static'), publicDirectory, { recursive: true });
  cpSync(sqliteDirectory, join(publicDirectory, 'sqlite'), { recursive: true });
  for (const name of ['index.css', 'files']) {
    cpSync(join(interDirectory, name), join(publicDirectory, 'inter', name), { recursive: true });
  }
  return { EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY };
}
