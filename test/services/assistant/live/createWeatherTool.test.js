import { buildRequest } from '../../../builders/requestBuilder';
import { createFakePermissions } from '../../../fakes/createFakePermissions';
import { createFakeWeatherSource } from '../../../fakes/createFakeWeatherSource';
import { createTestServices } from '../../../support/createTestServices';
import { advanceTime, installFakeTimers } from '../../../support/fakeTimers';

const UNAVAILABLE_ANSWER = {
  text: 'Sorry, the weather is unavailable right now.',
  tool: 'weather',
  source: 'app',
};
const MINUTE_MS = 60000;

installFakeTimers();

function askWeather(
  { responder },
  questionText = 'weather today?',
  options = {},
) {
  return responder.answerRequest(buildRequest({ questionText }), options);
}

test('the answer states the temperature and the condition', async () => {
  expect(await askWeather(createTestServices())).toEqual({
    text: 'It is 18°C and partly cloudy where you are.',
    tool: 'weather',
    source: 'weather',
  });
});

test('a question about later today is told that there is no forecast', async () => {
  const { text } = await askWeather(
    createTestServices(),
    'will it rain tonight',
  );

  expect(text).toContain('no forecast');
});

test('coordinates leave with two decimals', async () => {
  const services = createTestServices();

  await askWeather(services);

  expect(services.weatherSource.requests).toMatchObject([
    { lat: 48.86, lon: 2.35 },
  ]);
});

test('location access is requested at the first use only', async () => {
  const services = createTestServices();

  await askWeather(services);
  await askWeather(services);

  expect(services.permissions.requestPermission.mock.calls).toEqual([
    ['location'],
  ]);
});

test('denied location is explained without a request', async () => {
  const services = createTestServices({
    permissions: createFakePermissions({ location: 'denied' }),
  });

  const { text } = await askWeather(services);

  expect(text).toContain('Weather needs location access');
  expect(services.weatherSource.requests).toEqual([]);
});

test.each([
  [
    'the device is offline',
    { connectivity: { isConnected: async () => false } },
  ],
  ['the source fails', { weatherSource: createFakeWeatherSource('error') }],
  [
    'there is no position',
    { location: { getCoordinates: () => Promise.reject(new Error('no fix')) } },
  ],
])('the weather is unavailable when %s', async (_description, overrides) => {
  expect(await askWeather(createTestServices(overrides))).toEqual(
    UNAVAILABLE_ANSWER,
  );
});

test('a request is abandoned after 8 s', async () => {
  const weatherSource = createFakeWeatherSource('timeout');
  const answer = askWeather(createTestServices({ weatherSource }));
  await advanceTime(7999);
  expect(weatherSource.requests[0].signal.aborted).toBe(false);

  await advanceTime(1);

  expect(await answer).toEqual(UNAVAILABLE_ANSWER);
  expect(weatherSource.requests[0].signal.aborted).toBe(true);
});

test('a cancelled question gets no answer', async () => {
  const services = createTestServices({
    weatherSource: createFakeWeatherSource('timeout'),
  });
  const controller = new AbortController();
  const answer = askWeather(services, 'weather', { signal: controller.signal });
  await advanceTime(100);

  controller.abort();

  await expect(answer).rejects.toMatchObject({ code: 'aborted' });
});

test('a snapshot under 10 minutes old answers while offline', async () => {
  const services = createTestServices();
  await askWeather(services);
  services.connectivity.isConnected = async () => false;
  await advanceTime(9 * MINUTE_MS);

  expect(await askWeather(services)).toMatchObject({ source: 'weather' });
});

test('a snapshot of 10 minutes is fetched again', async () => {
  const services = createTestServices();
  await askWeather(services);
  await advanceTime(10 * MINUTE_MS);

  await askWeather(services);

  expect(services.weatherSource.requests).toHaveLength(2);
});

test.each([
  'weather tomorrow',
  'will it rain this weekend',
  'is it raining in Lisbon',
  'Oslo weather',
])('"%s" is told that only here and today are known', async question => {
  const { text } = await askWeather(createTestServices(), question);

  expect(text).toContain('only know the weather here and today');
});

test.each([
  "what's the weather like in my area",
  'temperature in celsius right now',
  "today's weather",
])('"%s" is about here and today', async question => {
  expect(await askWeather(createTestServices(), question)).toMatchObject({
    source: 'weather',
  });
});

test('the temperature is in Fahrenheit when the question says so', async () => {
  const { text } = await askWeather(
    createTestServices(),
    'hows the weather in Fahrenheit',
  );

  expect(text).toContain('65°F');
});
