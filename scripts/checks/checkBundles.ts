import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { sum } from 'simple-statistics';

import { findSourceErrors } from './bundleSources';
import { runChecks, runExpoCli, type CheckResult } from './checkRunner';

const MAX_ANDROID_EXPORT_BYTES = 8_500_000;

type Platform = 'ios' | 'android';

interface ExportedFiles {
  bundle: string;
  assets: { path: string }[];
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8')) as Value;
}

function getExportedFiles(outputDirectory: string, platform: Platform): ExportedFiles {
  const metadataPath = join(outputDirectory, 'metadata.json');
  const metadata = readJson<{ fileMetadata: Record<Platform, ExportedFiles> }>(metadataPath);
  return metadata.fileMetadata[platform];
}

function checkSources(outputDirectory: string, platform: Platform): CheckResult {
  const { bundle } = getExportedFiles(outputDirectory, platform);
  const { sources } = readJson<{ sources: string[] }>(join(outputDirectory, `${bundle}.map`));
  return {
    description: `No development or test code among the ${sources.length} ${platform} sources`,
    errors: findSourceErrors(sources),
  };
}

function checkAndroidSize(outputDirectory: string): CheckResult {
  const { bundle, assets } = getExportedFiles(outputDirectory, 'android');
  const getFileSize = (path: string): number => statSync(join(outputDirectory, path)).size;
  // Assets with equal contents share one file.
  const assetPaths = new Set(assets.map(({ path }) => path));
  const bytecodeBytes = getFileSize(bundle);
  const assetBytes = sum([...assetPaths].map(getFileSize));
  const totalBytes = bytecodeBytes + assetBytes;

  return {
    description: `Android export of ${totalBytes} bytes (bytecode ${bytecodeBytes}, assets ${assetBytes})`,
    errors:
      totalBytes > MAX_ANDROID_EXPORT_BYTES
        ? [`size must be at most ${MAX_ANDROID_EXPORT_BYTES} bytes`]
        : [],
  };
}

runChecks((outputDirectory) => {
  runExpoCli(['export', '--source-maps', '--output-dir', outputDirectory], process.cwd());
  return [
    checkSources(outputDirectory, 'ios'),
    checkSources(outputDirectory, 'android'),
    checkAndroidSize(outputDirectory),
  ];
});
