import { throwIfAborted } from '../errors';
import { createCalendarTool } from './live/createCalendarTool';
import { createWeatherTool } from './live/createWeatherTool';
import { isAboutPage } from './live/questionScope';

/**
 * Creates the service that takes a request to its answer: it routes a question
 * to the weather or the calendar, and everything else to the assistant.
 */
export function createResponder(services) {
  const { router, assistant } = services;
  const liveTools = {
    weather: createWeatherTool(services),
    calendar: createCalendarTool(services),
  };

  async function selectTool({ kind, questionText, pageText }) {
    if (kind !== 'question') {
      return 'general';
    }
    const route = await router.classify(questionText);
    if (
      route !== 'general' &&
      pageText &&
      isAboutPage(questionText, pageText)
    ) {
      return 'general';
    }
    return route;
  }

  async function answerRequest(request, { signal, onText } = {}) {
    const tool = await selectTool(request);
    throwIfAborted(signal);
    if (tool === 'general') {
      const answer = await assistant.answer(request, {
        signal,
        onText: (text, { source }) => onText?.(text, { tool, source }),
      });
      return { ...answer, tool };
    }
    const { text, source } = await liveTools[tool].answer(request, { signal });
    throwIfAborted(signal);
    onText?.(text, { tool, source });
    return { text, tool, source };
  }

  return { answerRequest };
}
