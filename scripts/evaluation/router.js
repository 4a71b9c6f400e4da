// Rows: { text, label }. Misrouted rows are printed to standard error.
import { createRouter } from '../../src/services/assistant/router/createRouter';
import { readJsonLines } from '../support/jsonLines';
import { getRate } from '../support/statistics';

function isCorrect({ label, route }) {
  return route === label;
}

function getRecall(results, route) {
  return getRate(
    results.filter(({ label }) => label === route),
    isCorrect,
  );
}

export async function evaluateTask(dataPath) {
  const router = createRouter();
  const results = [];
  for (const { text, label } of readJsonLines(dataPath)) {
    const route = await router.classify(text);
    results.push({ label, route });
    if (route !== label) {
      console.error(`expected ${label}, got ${route}: ${text}`);
    }
  }
  return {
    rowCount: results.length,
    accuracy: getRate(results, isCorrect),
    generalRecall: getRecall(results, 'general'),
    weatherRecall: getRecall(results, 'weather'),
    calendarRecall: getRecall(results, 'calendar'),
  };
}
