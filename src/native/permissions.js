import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

/** Returns the system permissions that a feature needs, in the order of their prompts. */
function getSystemPermissions(name) {
  const permissionsByName =
    Platform.OS === 'android'
      ? {
          calendar: [PERMISSIONS.ANDROID.READ_CALENDAR],
          camera: [PERMISSIONS.ANDROID.CAMERA],
          location: [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
          microphone: [PERMISSIONS.ANDROID.RECORD_AUDIO],
        }
      : {
          calendar: [PERMISSIONS.IOS.CALENDARS],
          camera: [PERMISSIONS.IOS.CAMERA],
          location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
          microphone: [
            PERMISSIONS.IOS.MICROPHONE,
            PERMISSIONS.IOS.SPEECH_RECOGNITION,
          ],
        };
  return permissionsByName[name];
}

/** Calls `getResult` for each system permission of `name`, up to the first that is not granted. */
async function getCombinedResult(name, getResult) {
  for (const systemPermission of getSystemPermissions(name)) {
    const result = await getResult(systemPermission);
    if (result !== RESULTS.GRANTED) {
      return result;
    }
  }
  return RESULTS.GRANTED;
}

function convertResult(result, { wasRefused }) {
  switch (result) {
    case RESULTS.GRANTED:
      return 'granted';
    case RESULTS.BLOCKED:
      return 'denied';
    case RESULTS.DENIED:
      return wasRefused ? 'denied' : 'undetermined';
    default:
      return 'unavailable';
  }
}

/**
 * Android's `check` returns DENIED both before the first request and after a refusal, so refusals
 * are recorded in `refusalStore`, a key-value store. Neither check nor request rejects.
 */
export function createPermissions(refusalStore) {
  /** Losing the record costs only a label: the status then reads 'undetermined'. */
  function logStoreError(error) {
    console.warn('refusalStore could not be accessed', error);
    return null;
  }

  async function recordStatus(name, status) {
    if (Platform.OS !== 'android') {
      return;
    }
    // A grant clears the record: it can expire ("Only this time"), which is no refusal.
    const write =
      status === 'denied'
        ? refusalStore.setMany({ [name]: status })
        : refusalStore.removeMany([name]);
    await write.catch(logStoreError);
  }

  async function checkPermission(name) {
    const result = await getCombinedResult(name, check);
    const refusal = await refusalStore.getItem(name).catch(logStoreError);
    const wasRefused = refusal !== null;
    const status = convertResult(result, { wasRefused });
    if (wasRefused && status === 'granted') {
      await recordStatus(name, status);
    }
    return status;
  }

  /** Prompts if the system still allows it, and otherwise resolves at once. */
  async function requestPermission(name) {
    try {
      const result = await getCombinedResult(name, request);
      const status = convertResult(result, { wasRefused: true });
      await recordStatus(name, status);
      return status;
    } catch (error) {
      console.warn(`the prompt for permission ${name} failed`, error);
      return checkPermission(name);
    }
  }

  return {
    checkPermission,
    requestPermission,
    openSystemSettings: () => openSettings(),
  };
}
