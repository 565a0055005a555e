import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export function resolveProjectPath(relativePath) {
  return resolve(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Omits comments and the white space between tags. */
export function readProjectXml(relativePath) {
  return readProjectFile(relativePath)
    .replace(/<!--.*?-->/gs, '')
    .replace(/>\s+</g, '><');
}

/** The first capture group of each match of the global `pattern`. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
