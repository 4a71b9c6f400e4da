import { createRouter } from '../../../../src/services/assistant/router/createRouter';

test.each([
  ['WEATHER TODAY', 'weather'],
  ['should I take a raincoat with me', 'weather'],
  ['my schedule today', 'calendar'],
  ['have I got anything on this evening', 'calendar'],
  ['what is the temperature of the sun', 'general'],
  ['who invented the calendar', 'general'],
  ['constructor', 'general'],
  ['', 'general'],
])('"%s" is routed to %s', async (text, expectedRoute) => {
  expect(await createRouter().classify(text)).toBe(expectedRoute);
});
