import { findForbiddenSources } from '../../../dev/bundle-sources';

// Its segments must not count as the project's dev/ and test/ directories.
const PROJECT_DIRECTORY = '/home/dev/test/rolltick';

test.each([
  ['dev/data/names.ts', true],
  ['test/fakes/fake-storage.ts', true],
  ['node_modules/react-native-web/dist/index.js', true],
  ['node_modules/other/node_modules/react-native-web/index.js', true],
  ['src/native/key-value-store.ts', false],
  ['node_modules/other/dev/index.js', false],
  ['node_modules/react-native-webview/index.js', false],
])('path=%s has isForbidden=%s', (path, isForbidden) => {
  expect(
    findForbiddenSources([`${PROJECT_DIRECTORY}/${path}`], PROJECT_DIRECTORY),
  ).toEqual(isForbidden ? [path] : []);
});
