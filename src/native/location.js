import { ServiceError } from '../services/errors';

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  /** A network fix takes a few seconds; the library's default would wait ten minutes. */
  timeout: 8000,
  /** A fix of this age is as current as a cached weather snapshot. */
  maximumAge: 10 * 60 * 1000,
};

function convertPositionError({ code, message, PERMISSION_DENIED }) {
  return new ServiceError(
    code === PERMISSION_DENIED ? 'permission-denied' : 'location-unavailable',
    message,
  );
}

function getCoordinates() {
  return new Promise((resolve, reject) => {
    const Geolocation = require('@react-native-community/geolocation').default;
    Geolocation.setRNConfiguration({
      // The library's own request would ask for precise location on Android.
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      error => reject(convertPositionError(error)),
      POSITION_OPTIONS,
    );
  });
}

export function createLocation() {
  return { getCoordinates };
}
