import { extractFeatures } from '../../../src/services/assistant/router/features';
import { predictRoute } from '../../../src/services/assistant/router/linearModel';
import { fitModel } from '../../../training/router/fitModel';

const ROWS = [
  { text: 'will it rain', label: 'weather' },
  { text: 'show my meetings', label: 'calendar' },
  { text: 'who wrote hamlet', label: 'general' },
];

test('a fitted model generalizes within a word class', () => {
  expect(
    predictRoute(fitModel(ROWS, 'seed'), extractFeatures('appointments')),
  ).toBe('calendar');
});

test('the same seed gives the same model', () => {
  expect(fitModel(ROWS, 'seed')).toEqual(fitModel(ROWS, 'seed'));
});
