import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A file that must exist, with text that it must and must not contain. Whitespace is ignored. */
export interface FileExpectation {
  path: string;
  includes?: string[];
  excludes?: string[];
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

export function findFileErrors(
  rootDirectory: string,
  { path, includes = [], excludes = [] }: FileExpectation,
): string[] {
  const absolutePath = join(rootDirectory, path);
  if (!existsSync(absolutePath)) return [`${path} must exist`];

  const contents = removeWhitespace(readFileSync(absolutePath, 'utf8'));
  const containsText = (text: string): boolean => contents.includes(removeWhitespace(text));
  return [
    ...includes.filter((text) => !containsText(text)).map((text) => `${path} must contain ${text}`),
    ...excludes.filter(containsText).map((text) => `${path} must not contain ${text}`),
  ];
}
