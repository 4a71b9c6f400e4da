import { createNativeError, selectPlatform } from './support/nativeModules';
import { fileURLToPath } from 'node:url';
import { NativeModules } from 'react-native';
import { createShareSheet } from '../../src/native/shareSheet';

const { RNShare } = NativeModules;
const { sharePdf } = createShareSheet();

describe.each(['android', 'ios'])('on %s', platformName => {
  selectPlatform(platformName);

  test('the shared URL decodes to the path', async () => {
    RNShare.open.mockResolvedValue({ success: true });
    const path = '/cache/Ch 3: 50% café #2 你好?.pdf';

    await sharePdf(path);

    const [options] = RNShare.open.mock.calls[0];
    expect(fileURLToPath(options.url ?? options.urls[0])).toBe(path);
  });
});

test('dismissing the sheet is no error', async () => {
  RNShare.open.mockResolvedValue({ success: false, message: '' });

  await expect(sharePdf('/cache/a.pdf')).resolves.toBeUndefined();
});

test('a failed share rejects', async () => {
  const error = createNativeError('error');
  RNShare.open.mockRejectedValue(error);

  await expect(sharePdf('/cache/a.pdf')).rejects.toBe(error);
});
