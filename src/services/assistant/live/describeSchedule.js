import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import { spellCount } from '../calculator/numberWords';
import { fitText } from '../text/fitText';
import { collapseWhitespace } from '../text/words';

/** Keeps one long title from displacing the day's other events. */
const MAX_TITLE_LENGTH = 60;

function describeTime({ startTime, endTime, isAllDay }, now) {
  const hasStartedEarlier = startTime < startOfDay(now).getTime();
  if (isAllDay || (hasStartedEarlier && endTime >= endOfDay(now).getTime())) {
    return 'All day:';
  }
  return hasStartedEarlier
    ? `Until ${lightFormat(endTime, 'H:mm')}`
    : lightFormat(startTime, 'H:mm');
}

function describeEvent(event, now) {
  const title = collapseWhitespace(event.title ?? '') || 'Untitled event';
  return `${describeTime(event, now)} ${fitText(title, MAX_TITLE_LENGTH)}`;
}

/** Lists the events of the Date `now`, one a line, and counts those that do not fit. */
export function describeSchedule(events, { now, maxLength }) {
  if (events.length === 0) {
    return 'Your day is free. There is nothing on your calendar today.';
  }
  const noun = events.length === 1 ? 'event' : 'events';
  const heading = `You have ${spellCount(events.length)} ${noun} today:`;
  const lines = events.map(event => describeEvent(event, now));

  let text = [heading, ...lines].join('\n');
  while (text.length > maxLength && lines.length > 0) {
    lines.pop();
    const remainder = `and ${spellCount(events.length - lines.length)} more.`;
    text = [heading, ...lines, remainder].join('\n');
  }
  return text;
}
