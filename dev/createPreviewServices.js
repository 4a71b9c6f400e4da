import { version } from '../package.json';
import { createWeatherSource } from '../src/api/createWeatherSource';
import { createFakeCalendarReader } from '../test/fakes/createFakeCalendarReader';
import { createFakeWeatherSource } from '../test/fakes/createFakeWeatherSource';
import { browserAssetReader } from './adapters/browserAssetReader';
import { createBrowserBackHandler } from './adapters/createBrowserBackHandler';
import { createBrowserFilePicker } from './adapters/createBrowserFilePicker';
import { createBrowserFileSystem } from './adapters/createBrowserFileSystem';
import { createBrowserKeyValueStore } from './adapters/createBrowserKeyValueStore';
import { createBrowserPermissions } from './adapters/createBrowserPermissions';
import { createBrowserShareSheet } from './adapters/createBrowserShareSheet';
import { createPdfPageView } from './adapters/createPdfPageView';
import { createFakeAssistant } from './fakes/createFakeAssistant';
import { createFakeDictation } from './fakes/createFakeDictation';
import { createFakeModelFileRuntime } from './fakes/createFakeModelFileRuntime';
import { createFakeRecognizer } from './fakes/createFakeRecognizer';
import { createFakeRouter } from './fakes/createFakeRouter';
import { createFakeSystemModel } from './fakes/createFakeSystemModel';
import { createFakeSurfaceCameraView } from './fakes/createFakeSurfaceCameraView';
import { createFaultyKeyValueStore } from './fakes/createFaultyKeyValueStore';
import { createSampleEvents } from './fakes/createSampleEvents';

const PARIS_COORDINATES = { lat: 48.85661, lon: 2.35222 };
const TOTAL_MEMORY_BYTE_LENGTH = 6 * 1024 ** 3;

/** Returns the browser's stand-ins for the device. dev/README.md lists `parameters`. */
export function createPreviewServices(parameters) {
  const fileSystem = createBrowserFileSystem();
  const assetReader = browserAssetReader;

  return {
    keyValueStore: parameters.has('storage')
      ? createFaultyKeyValueStore(parameters.get('storage'))
      : createBrowserKeyValueStore(),
    fileSystem,
    assetReader,
    filePicker: createBrowserFilePicker(fileSystem),
    shareSheet: createBrowserShareSheet(fileSystem),
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    haptics: { playStylusTap: () => console.debug('haptics.playStylusTap') },
    backHandler: createBrowserBackHandler(),
    permissions: createBrowserPermissions(parameters),
    location: { getCoordinates: async () => PARIS_COORDINATES },
    connectivity: {
      isConnected: async () =>
        navigator.onLine && parameters.get('network') !== 'offline',
    },
    deviceInfo: {
      appVersion: version,
      getTotalMemory: async () => TOTAL_MEMORY_BYTE_LENGTH,
    },
    weatherSource: parameters.has('weather')
      ? createFakeWeatherSource(parameters.get('weather'))
      : createWeatherSource(),
    calendarReader: createFakeCalendarReader({
      events: parameters.get('events') === 'sample' ? createSampleEvents() : [],
    }),
    systemModel: createFakeSystemModel(
      parameters.get('systemModel') ?? undefined,
    ),
    modelFileRuntime: createFakeModelFileRuntime(fileSystem),
    assistant: parameters.has('assistant')
      ? createFakeAssistant({
          isMissing: parameters.get('assistant') === 'missing',
          text: parameters.get('answer') ?? undefined,
        })
      : undefined,
    recognizer: parameters.has('reading')
      ? createFakeRecognizer(parameters.get('reading'))
      : undefined,
    router: parameters.has('router')
      ? createFakeRouter(parameters.get('router'))
      : undefined,
    dictation: createFakeDictation({
      text: parameters.get('speech') ?? undefined,
      outcome: parameters.get('dictation') ?? undefined,
    }),
    SurfaceCameraView: createFakeSurfaceCameraView(parameters.get('table')),
    PdfPageView: createPdfPageView({ fileSystem, assetReader }),
  };
}
