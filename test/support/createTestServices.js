import { createFakeDictation } from '../../dev/fakes/createFakeDictation';
import { createFakeModelFileRuntime } from '../../dev/fakes/createFakeModelFileRuntime';
import { createFakeSystemModel } from '../../dev/fakes/createFakeSystemModel';
import { nodeAssetReader } from '../../scripts/support/assetFiles';
import { createServices } from '../../src/services/createServices';
import { createFakeBackHandler } from '../fakes/createFakeBackHandler';
import { createFakeCalendarReader } from '../fakes/createFakeCalendarReader';
import { createFakeFileSystem } from '../fakes/createFakeFileSystem';
import { createFakeKeyValueStore } from '../fakes/createFakeKeyValueStore';
import { createFakePermissions } from '../fakes/createFakePermissions';
import { createFakeWeatherSource } from '../fakes/createFakeWeatherSource';
import { FakePdfPageView } from '../fakes/FakePdfPageView';

/** Returns the app's own services over an in-memory device. `overrides` replace any. */
export function createTestServices(overrides) {
  const fileSystem = overrides?.fileSystem ?? createFakeFileSystem();
  return createServices({
    keyValueStore: createFakeKeyValueStore(),
    fileSystem,
    assetReader: nodeAssetReader,
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    shareSheet: { sharePdf: jest.fn().mockResolvedValue() },
    clipboard: { copyText: jest.fn().mockResolvedValue() },
    haptics: { playStylusTap: jest.fn() },
    backHandler: createFakeBackHandler(),
    permissions: createFakePermissions(),
    location: { getCoordinates: async () => ({ lat: 48.85661, lon: 2.35222 }) },
    connectivity: { isConnected: async () => true },
    deviceInfo: { appVersion: '1.2.3', getTotalMemory: async () => 6e9 },
    weatherSource: createFakeWeatherSource(),
    calendarReader: createFakeCalendarReader(),
    dictation: createFakeDictation(),
    systemModel: createFakeSystemModel(),
    modelFileRuntime: createFakeModelFileRuntime(fileSystem),
    PdfPageView: FakePdfPageView,
    ...overrides,
  });
}
