/** All of pdf.js's packed CMaps, concatenated. */
export const CMAP_DATA_ASSET = 'cmaps.bin';

/** JSON entries [fileName, { offset, length }] into CMAP_DATA_ASSET. */
export const CMAP_INDEX_ASSET = 'cmaps.json';

/**
 * Returns the class for pdf.js's BinaryDataFactory option. Without CMaps,
 * pdf.js silently drops CJK text that uses a predefined encoding.
 */
export function createCMapFactory(assetReader) {
  return class CMapFactory {
    async fetch({ kind, filename }) {
      // Text extraction falls back to built-in metrics for the standard fonts.
      if (kind !== 'cMapUrl') {
        throw new Error(`kind ${kind} is not bundled`);
      }
      const indexText = await assetReader.readAssetText(CMAP_INDEX_ASSET);
      const { offset, length } = new Map(JSON.parse(indexText)).get(filename);
      return assetReader.readAssetRange(CMAP_DATA_ASSET, offset, length);
    }
  };
}
