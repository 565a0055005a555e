import { relative, sep } from 'node:path';

const FORBIDDEN_PATH_PATTERNS = [
  /^dev\//,
  /^test\//,
  /(^|\/)node_modules\/react-native-web\//,
];

/** Returns the sources that must not ship, relative to `projectDirectory`. */
export function findForbiddenSources(
  sourcePaths: string[],
  projectDirectory: string,
): string[] {
  return sourcePaths
    .map(path => relative(projectDirectory, path).replaceAll(sep, '/'))
    .filter(path =>
      FORBIDDEN_PATH_PATTERNS.some(pattern => pattern.test(path)),
    );
}
