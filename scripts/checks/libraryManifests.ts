import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

interface Lockfile {
  packages: Record<string, unknown>;
}

function readManifest(path: string): string[] {
  if (path.endsWith(join('src', 'main', 'AndroidManifest.xml')))
    return [readFileSync(path, 'utf8')];
  // Notifee declares its permissions only in a prebuilt archive.
  if (path.endsWith('.aar')) {
    return [execFileSync('unzip', ['-p', path, 'AndroidManifest.xml'], { encoding: 'utf8' })];
  }
  return [];
}

/** Returns the Android manifests that the installed npm packages contain. */
export function readLibraryManifests(): string[] {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8')) as Lockfile;
  return Object.keys(packages)
    .filter((packageDirectory) => packageDirectory.startsWith('node_modules'))
    .map((packageDirectory) => join(packageDirectory, 'android'))
    .filter(existsSync)
    .flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
    .flatMap((entry) => readManifest(join(entry.parentPath, entry.name)));
}
