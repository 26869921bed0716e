import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { EXPECTED_PERMISSIONS, findPermissionErrors, mergePermissions } from './androidPermissions';
import { runChecks, runExpoCli, type CheckResult } from './checkRunner';
import { findFileErrors } from './fileExpectation';
import { readLibraryManifests } from './libraryManifests';
import { APP_MANIFEST_PATH, NATIVE_EXPECTATIONS } from './nativeExpectations';

const PREBUILD_INPUT_PATHS = ['app.json', 'package.json', 'assets/icons', 'plugins'];

function generateNativeProjects(projectDirectory: string): void {
  for (const path of PREBUILD_INPUT_PATHS) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  runExpoCli(['prebuild', '--no-install'], projectDirectory);
}

function checkFiles(projectDirectory: string): CheckResult[] {
  return Object.entries(NATIVE_EXPECTATIONS).map(([description, expectations]) => ({
    description,
    errors: expectations.flatMap((expectation) => findFileErrors(projectDirectory, expectation)),
  }));
}

function checkPermissions(projectDirectory: string): CheckResult {
  const appManifest = readFileSync(join(projectDirectory, APP_MANIFEST_PATH), 'utf8');
  const permissions = mergePermissions([appManifest, ...readLibraryManifests()]);
  return {
    description: 'No Android permission without a use',
    errors: findPermissionErrors(permissions, EXPECTED_PERMISSIONS),
  };
}

runChecks((projectDirectory) => {
  generateNativeProjects(projectDirectory);
  return [...checkFiles(projectDirectory), checkPermissions(projectDirectory)];
});
