import fc from 'fast-check';
import { fileURLToPath } from 'node:url';
import {
  decodeFileUri,
  encodeFileUri,
} from '../../../src/native/file-uri-utils';

const pathArbitrary = fc
  .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
  .map(name => `/cache/${name.replaceAll('/', ' ')}.pdf`);

test.each([
  ['a URL parser', fileURLToPath],
  ['decodeFileUri', decodeFileUri],
])('%s recovers any path from encodeFileUri', (_name, decodeUri) => {
  fc.assert(
    fc.property(pathArbitrary, path => {
      expect(decodeUri(encodeFileUri(path))).toBe(path);
    }),
    { seed: 1 },
  );
});
