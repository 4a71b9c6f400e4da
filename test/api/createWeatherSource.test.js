import { createWeatherSource } from '../../src/api/createWeatherSource';

function mockResponse(body, status = 200) {
  return jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ ok: status === 200, status, json: async () => body });
}

afterEach(() => jest.restoreAllMocks());

test('the request carries the coordinates and nothing else', async () => {
  const fetchMock = mockResponse({
    current: { temperature_2m: 0, weather_code: 0 },
  });

  await createWeatherSource().get(48.86, 2.35);

  expect(fetchMock).toHaveBeenCalledWith(
    'https://api.open-meteo.com/v1/forecast?latitude=48.86&longitude=2.35&current=temperature_2m,weather_code',
    { credentials: 'omit' },
  );
});

test('the weather code becomes a condition', async () => {
  mockResponse({ current: { temperature_2m: -3.4, weather_code: 75 } });

  expect(await createWeatherSource().get(0, 0)).toEqual({
    temperatureC: -3.4,
    condition: 'snowing heavily',
  });
});

test.each([
  [
    'an error status',
    { error: true, reason: 'Latitude must be in range' },
    400,
  ],
  ['no current weather', {}, 200],
  [
    'a null temperature',
    { current: { temperature_2m: null, weather_code: 0 } },
    200,
  ],
])('a response with %s is rejected', async (_description, body, status) => {
  mockResponse(body, status);

  await expect(createWeatherSource().get(0, 0)).rejects.toMatchObject({
    code: 'weather-unavailable',
  });
});
