import { ServiceError } from '../services/errors';

const FORECAST_URL = 'https://api.open-meteo.com/v1/forecast';

/** WMO weather codes. Each text completes the sentence "It is 18°C and …". */
const CONDITIONS = new Map([
  [0, 'clear'],
  [1, 'mainly clear'],
  [2, 'partly cloudy'],
  [3, 'overcast'],
  [45, 'foggy'],
  [48, 'foggy with frost'],
  [51, 'drizzling lightly'],
  [53, 'drizzling'],
  [55, 'drizzling heavily'],
  [56, 'icy with light freezing drizzle'],
  [57, 'icy with freezing drizzle'],
  [61, 'raining lightly'],
  [63, 'raining'],
  [65, 'raining heavily'],
  [66, 'icy with light freezing rain'],
  [67, 'icy with freezing rain'],
  [71, 'snowing lightly'],
  [73, 'snowing'],
  [75, 'snowing heavily'],
  [77, 'snowing in fine grains'],
  [80, 'wet with light showers'],
  [81, 'wet with showers'],
  [82, 'wet with heavy showers'],
  [85, 'wintry with light snow showers'],
  [86, 'wintry with heavy snow showers'],
  [95, 'stormy with thunder'],
  [96, 'stormy with thunder and hail'],
  [97, 'stormy with heavy thunder'],
  [99, 'stormy with thunder and heavy hail'],
]);

function parseWeather({ current }) {
  const temperatureC = current?.temperature_2m;
  const condition = CONDITIONS.get(current?.weather_code);
  if (!Number.isFinite(temperatureC) || !condition) {
    throw new ServiceError(
      'weather-unavailable',
      `response field current is invalid: ${JSON.stringify(current)}`,
    );
  }
  return { temperatureC, condition };
}

/** Creates the WeatherSource over Open-Meteo, the app's only network call. */
export function createWeatherSource() {
  async function get(lat, lon, { signal } = {}) {
    const query = `latitude=${lat}&longitude=${lon}&current=temperature_2m,weather_code`;
    const response = await fetch(`${FORECAST_URL}?${query}`, {
      credentials: 'omit',
      signal,
    });
    if (!response.ok) {
      throw new ServiceError(
        'weather-unavailable',
        `response status is ${response.status}`,
      );
    }
    return parseWeather(await response.json());
  }

  return { get };
}
