import './support/nativeModules';
import { NativeModules } from 'react-native';
import { createLocation } from '../../src/native/location';

const { RNCGeolocation } = NativeModules;
const { getCoordinates } = createLocation();

beforeEach(() => {
  RNCGeolocation.getCurrentPosition.mockImplementation((options, onSuccess) =>
    onSuccess({ coords: { latitude: 48.8566, longitude: 2.3522, speed: 1 } }),
  );
});

test('a position is reduced to its latitude and longitude', async () => {
  expect(await getCoordinates()).toEqual({ lat: 48.8566, lon: 2.3522 });
});

test('the library is kept from requesting precise location itself', async () => {
  await getCoordinates();

  expect(RNCGeolocation.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

test.each([
  [1, 'permission-denied'],
  [2, 'location-unavailable'],
  [3, 'location-unavailable'],
])('position error %i rejects with %s', async (code, expectedCode) => {
  RNCGeolocation.getCurrentPosition.mockImplementation(
    (options, onSuccess, onError) =>
      onError({ code, message: 'no position', PERMISSION_DENIED: 1 }),
  );

  await expect(getCoordinates()).rejects.toMatchObject({ code: expectedCode });
});
