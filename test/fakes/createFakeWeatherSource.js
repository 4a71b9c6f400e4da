import { ServiceError } from '../../src/services/errors';

/** Creates a WeatherSource whose `outcome` is 'snapshot', 'timeout' or 'error'. */
export function createFakeWeatherSource(outcome = 'snapshot') {
  const requests = [];

  async function get(lat, lon, { signal } = {}) {
    requests.push({ lat, lon, signal });
    if (outcome === 'timeout') {
      return new Promise(() => {});
    }
    if (outcome === 'error') {
      throw new ServiceError('weather-unavailable', 'outcome is "error"');
    }
    return { temperatureC: 18.2, condition: 'partly cloudy' };
  }

  return { get, requests };
}
