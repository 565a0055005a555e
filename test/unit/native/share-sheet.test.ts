import { Platform } from 'react-native';
import { nativeModules } from '../../fakes/fake-native-modules';
import { shareSheet } from '../../../src/native/share-sheet';

const { open } = nativeModules.RNShare;
const FILE = {
  name: '10 É.pdf',
  path: '/cache/10 É.pdf',
  mimeType: 'application/pdf',
};
const EXPECTED_URI = 'file:///cache/10%20%C3%89.pdf';

test.each([
  ['android', { url: EXPECTED_URI, type: FILE.mimeType }],
  ['ios', { urls: [EXPECTED_URI] }],
])('on %s, shares an encoded file URI', async (platform, expectedOptions) => {
  jest.replaceProperty(Platform, 'OS', platform);
  open.mockResolvedValue({ success: true });
  await shareSheet.shareFile(FILE);
  expect(open.mock.lastCall[0]).toMatchObject(expectedOptions);
});

test('resolves when the sheet is dismissed', async () => {
  open.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(shareSheet.shareFile(FILE)).resolves.toBeUndefined();
});

test('rejects when the sheet cannot open', async () => {
  open.mockRejectedValue(new Error('not_available'));
  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('not_available');
});
