import { nodeAssetReader } from '../../../../scripts/support/assetFiles';
import { createDictionary } from '../../../../src/services/assistant/reference/createDictionary';

function createObservedDictionary() {
  const readAssetRange = jest.fn(nodeAssetReader.readAssetRange);
  return {
    readAssetRange,
    dictionary: createDictionary({ assetReader: { readAssetRange } }),
  };
}

test('a look-up after the first is one small read', async () => {
  const { dictionary, readAssetRange } = createObservedDictionary();
  await dictionary.findHeadword('quill');
  readAssetRange.mockClear();

  await dictionary.findHeadword('osmosis');

  expect(readAssetRange).toHaveBeenCalledTimes(1);
  expect(readAssetRange.mock.calls[0][2]).toBeLessThan(8192);
});

test('a failed first read is retried by the next look-up', async () => {
  const { dictionary, readAssetRange } = createObservedDictionary();
  readAssetRange.mockRejectedValueOnce(new Error('EIO'));
  await expect(dictionary.findHeadword('osmosis')).rejects.toThrow('EIO');

  const { senses } = await dictionary.findHeadword('osmosis');

  expect(senses[0].label).toBe('osmosis');
});
