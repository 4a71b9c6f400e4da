import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { BackHandler } from 'react-native';
import { createWeatherSource } from '../api/createWeatherSource';
import { createAssetReader } from './assetReader';
import { createCalendarReader } from './calendarReader';
import { createClipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { createDeviceInfo } from './deviceInfo';
import { createDictation } from './dictation';
import { createFilePicker } from './filePicker';
import { createFileSystem } from './fileSystem';
import { createHaptics } from './haptics';
import { createLocation } from './location';
import { createModelFileRuntime } from './modelFileRuntime';
import { createPermissions } from './permissions';
import { createShareSheet } from './shareSheet';
import { createSystemModel } from './systemModel';

/** Returns a component whose module, and the library behind it, loads on its first render. */
function createDeferredComponent(loadComponent) {
  return function DeferredComponent(props) {
    const Component = loadComponent();
    return <Component {...props} />;
  };
}

/**
 * The phone's own services. It runs at launch, so an adapter whose library the first screen does
 * not need requires that library on first use.
 */
export function createDeviceServices() {
  const fileSystem = createFileSystem();
  return {
    assetReader: createAssetReader(fileSystem),
    backHandler: BackHandler,
    calendarReader: createCalendarReader(),
    clipboard: createClipboard(),
    connectivity: createConnectivity(),
    deviceInfo: createDeviceInfo(),
    dictation: createDictation(),
    filePicker: createFilePicker(fileSystem),
    fileSystem,
    haptics: createHaptics(),
    keyValueStore: createAsyncStorage('quillback'),
    location: createLocation(),
    modelFileRuntime: createModelFileRuntime(),
    permissions: createPermissions(createAsyncStorage('permission-refusals')),
    shareSheet: createShareSheet(),
    systemModel: createSystemModel(),
    weatherSource: createWeatherSource(),
    SurfaceCameraView: createDeferredComponent(
      () => require('./SurfaceCameraView').SurfaceCameraView,
    ),
    PdfPageView: createDeferredComponent(
      () => require('./PdfPageView').PdfPageView,
    ),
  };
}
