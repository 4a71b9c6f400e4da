import { encodePath } from './fileSystem';

/** `path` must be under the cache directory, the only one that Android's file provider exposes. */
async function sharePdf(path) {
  const Share = require('react-native-share').default;
  await Share.open({
    url: `file://${encodePath(path)}`,
    type: 'application/pdf',
    failOnCancel: false,
  });
}

export function createShareSheet() {
  return { sharePdf };
}
