const RANGE_NOT_SATISFIABLE = 416;

async function fetchAsset(name, headers) {
  const response = await fetch(`/data/${name}`, { headers });
  if (response.status === RANGE_NOT_SATISFIABLE) {
    return new Response();
  }
  if (!response.ok) {
    throw new Error(`asset "${name}" has status ${response.status}`);
  }
  return response;
}

async function readBytes(response) {
  return new Uint8Array(await response.arrayBuffer());
}

export const browserAssetReader = {
  readAsset: name => fetchAsset(name).then(readBytes),
  readAssetText: name => fetchAsset(name).then(response => response.text()),
  readAssetRange: (name, offset, length) =>
    fetchAsset(name, { Range: `bytes=${offset}-${offset + length - 1}` }).then(
      readBytes,
    ),
};
