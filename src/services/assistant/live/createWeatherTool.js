import { convert } from 'convert';
import { throwIfAborted } from '../../errors';
import { runWithTimeout } from '../runWithTimeout';
import { ensurePermission } from './ensurePermission';
import { mentionsOtherDay, mentionsOtherPlace } from './questionScope';

/** Time after which the position fix and the weather request are abandoned. */
const WEATHER_TIMEOUT_MS = 8000;

/** Time for which a snapshot answers without a new request. */
const SNAPSHOT_MAX_AGE_MS = 10 * 60 * 1000;

/** Two decimals of a degree locate the user to about 1 km. */
const COORDINATE_DECIMALS = 2;

const FAHRENHEIT_PATTERN = /\bfah?renheit\b|\bin °?f\b/i;
const FORECAST_PATTERN = /\b(?:will|going to|later|tonight|forecast|chance)\b/i;

const OUT_OF_SCOPE_TEXT =
  'Sorry, I only know the weather here and today, not for other places or days.';
const PERMISSION_TEXT =
  'Weather needs location access. You can allow it in Settings.';
const UNAVAILABLE_TEXT = 'Sorry, the weather is unavailable right now.';

function roundCoordinate(degrees) {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

function describeWeather({ temperatureC, condition }, questionText) {
  const temperature = FAHRENHEIT_PATTERN.test(questionText)
    ? `${Math.round(convert(temperatureC, 'celsius').to('fahrenheit'))}°F`
    : `${Math.round(temperatureC)}°C`;
  const text = `It is ${temperature} and ${condition} where you are.`;
  return FORECAST_PATTERN.test(questionText)
    ? `${text} I have no forecast for later.`
    : text;
}

/** Creates the tool that answers weather questions. Its snapshot stays in memory. */
export function createWeatherTool({
  permissions,
  location,
  connectivity,
  weatherSource,
}) {
  let cachedSnapshot = null;

  async function fetchSnapshot({ signal }) {
    if (!(await connectivity.isConnected())) {
      return null;
    }
    const coordinates = await location.getCoordinates();
    throwIfAborted(signal);
    const lat = roundCoordinate(coordinates.lat);
    const lon = roundCoordinate(coordinates.lon);
    const weather = await weatherSource.get(lat, lon, { signal });
    return { lat, lon, ...weather, fetchedAt: Date.now() };
  }

  /** Returns a fresh snapshot, or null when none can be had. */
  async function getSnapshot(signal) {
    if (
      cachedSnapshot &&
      Date.now() - cachedSnapshot.fetchedAt < SNAPSHOT_MAX_AGE_MS
    ) {
      return cachedSnapshot;
    }
    try {
      cachedSnapshot = await runWithTimeout(fetchSnapshot, {
        timeoutMs: WEATHER_TIMEOUT_MS,
        signal,
      });
      return cachedSnapshot;
    } catch {
      throwIfAborted(signal);
      return null;
    }
  }

  async function answer({ questionText }, { signal }) {
    if (
      mentionsOtherDay(questionText, new Date()) ||
      mentionsOtherPlace(questionText)
    ) {
      return { text: OUT_OF_SCOPE_TEXT, source: 'app' };
    }
    if (!(await ensurePermission(permissions, 'location'))) {
      return { text: PERMISSION_TEXT, source: 'app' };
    }
    const snapshot = await getSnapshot(signal);
    return snapshot
      ? { text: describeWeather(snapshot, questionText), source: 'weather' }
      : { text: UNAVAILABLE_TEXT, source: 'app' };
  }

  return { answer };
}
