import { getTotalMemory, getVersion } from 'react-native-device-info';

export function createDeviceInfo() {
  return { appVersion: getVersion(), getTotalMemory };
}
