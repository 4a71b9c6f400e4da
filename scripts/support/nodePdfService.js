import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, totalmem } from 'node:os';
import path from 'node:path';
import { createPdfService } from '../../src/services/pdf/createPdfService';
import { nodeAssetReader } from './assetFiles';
import { createNodeFileSystem } from './nodeFileSystem';

/** Calls `run({ pdf, fileSystem, directory })` with a temporary directory, then deletes it. */
export async function runWithPdfService(run) {
  const directory = await mkdtemp(path.join(tmpdir(), 'quillback-'));
  const fileSystem = createNodeFileSystem(directory);
  const pdf = createPdfService({
    fileSystem,
    assetReader: nodeAssetReader,
    deviceInfo: { getTotalMemory: async () => totalmem() },
  });
  try {
    return await run({ pdf, fileSystem, directory });
  } finally {
    await rm(directory, { recursive: true });
  }
}
