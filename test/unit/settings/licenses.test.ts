// When one of these fails, run `npm run licenses`.
import lockfile from '../../../package-lock.json';
import { dependencies } from '../../../package.json';
import {
  packages,
  paragraphs,
} from '../../../src/screens/settings/licenses.json';

function findPackage(packageName) {
  return packages.find(({ name }) => name === packageName);
}

test.each(Object.keys(dependencies))(
  '%s is listed with its current licence',
  dependencyName => {
    // The lockfile has a `name` only for an aliased package.
    const { name = dependencyName, license } =
      lockfile.packages[`node_modules/${dependencyName}`];
    expect(findPackage(name)).toMatchObject({ license });
  },
);

test('every package names its licence', () => {
  expect(packages.filter(({ license }) => !license)).toEqual([]);
});

test('Noto Sans is listed with the Open Font License', () => {
  const { paragraphIndexes } = findPackage('Noto Sans');
  const text = paragraphIndexes.map(index => paragraphs[index]).join(' ');
  expect(text).toContain('SIL OPEN FONT LICENSE Version 1.1');
});
