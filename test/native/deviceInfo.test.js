import './support/nativeModules';
import { createDeviceInfo } from '../../src/native/deviceInfo';

test('the version is that of the native build', () => {
  expect(createDeviceInfo().appVersion).toBe('1.2.3');
});

test('total memory is in bytes', async () => {
  expect(await createDeviceInfo().getTotalMemory()).toBe(2 ** 33);
});
