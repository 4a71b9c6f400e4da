import { describeSchedule } from './describeSchedule';
import { ensurePermission } from './ensurePermission';
import { mentionsOtherDay } from './questionScope';

const OUT_OF_SCOPE_TEXT =
  'Sorry, I only know your schedule for today, not for other days.';
const PERMISSION_TEXT =
  'Your schedule needs calendar access. You can allow it in Settings.';
const UNAVAILABLE_TEXT = 'Sorry, your calendar is unavailable right now.';

/** Creates the tool that answers schedule questions from today's events. */
export function createCalendarTool({ permissions, calendarReader }) {
  async function answer({ questionText, maxLength }) {
    const now = new Date();
    if (mentionsOtherDay(questionText, now)) {
      return { text: OUT_OF_SCOPE_TEXT, source: 'app' };
    }
    if (!(await ensurePermission(permissions, 'calendar'))) {
      return { text: PERMISSION_TEXT, source: 'app' };
    }
    try {
      const events = await calendarReader.today();
      const text = describeSchedule(events, { now, maxLength });
      return { text, source: 'calendar' };
    } catch (error) {
      const isDenied = error.code === 'permission-denied';
      return {
        text: isDenied ? PERMISSION_TEXT : UNAVAILABLE_TEXT,
        source: 'app',
      };
    }
  }

  return { answer };
}
