import { createFakeCalendarReader } from '../../../fakes/createFakeCalendarReader';
import { createFakePermissions } from '../../../fakes/createFakePermissions';
import { answerRequest } from '../../../support/answerRequest';
import { installFakeTimers } from '../../../support/fakeTimers';

/** Returns the local time on Monday 2 March 2026. Hours beyond 0 to 23 reach other days. */
function getTime(hours, minutes = 0) {
  return new Date(2026, 2, 2, hours, minutes).getTime();
}

function buildEvent(overrides) {
  return {
    title: 'Biology lecture',
    startTime: getTime(9, 30),
    endTime: getTime(11),
    isAllDay: false,
    ...overrides,
  };
}

async function askSchedule(readerOptions, questionText = 'my schedule today') {
  const calendarReader = createFakeCalendarReader(readerOptions);
  const { text } = await answerRequest({ questionText }, { calendarReader });
  return text;
}

installFakeTimers();
beforeEach(() => jest.setSystemTime(getTime(8)));

test('a day without events is free', async () => {
  expect(await askSchedule({ events: [] })).toContain('Your day is free');
});

test('events are listed one a line with their start times', async () => {
  const events = [
    buildEvent(),
    buildEvent({ title: 'Study group', startTime: getTime(14) }),
  ];

  expect(await askSchedule({ events })).toBe(
    'You have two events today:\n9:30 Biology lecture\n14:00 Study group',
  );
});

test.each([
  ['an all-day event', { isAllDay: true }, 'All day: Biology lecture'],
  [
    'an event that spans the day',
    { startTime: getTime(-5), endTime: getTime(30) },
    'All day: Biology lecture',
  ],
  [
    'an event from yesterday',
    { startTime: getTime(-2), endTime: getTime(6) },
    'Until 6:00 Biology lecture',
  ],
  ['an event without a title', { title: '' }, '9:30 Untitled event'],
])('%s has its own wording', async (_description, overrides, expectedLine) => {
  expect(await askSchedule({ events: [buildEvent(overrides)] })).toBe(
    `You have one event today:\n${expectedLine}`,
  );
});

test('events beyond the length limit are counted', async () => {
  const text = await askSchedule({ events: new Array(40).fill(buildEvent()) });

  expect(text).toMatch(
    /^You have 40 events today:(\n9:30 Biology lecture){26}\nand fourteen more\.$/,
  );
});

test('a denied permission is explained', async () => {
  const permissions = createFakePermissions({ calendar: 'denied' });

  const { text } = await answerRequest(
    { questionText: 'my schedule today' },
    { permissions },
  );

  expect(text).toContain('needs calendar access');
});

test.each([
  ['permission-denied', 'needs calendar access'],
  ['failed', 'unavailable right now'],
])('the read error "%s" is not a free day', async (errorCode, expected) => {
  expect(await askSchedule({ errorCode })).toContain(expected);
});

test.each([
  'my schedule tomorrow',
  'any meetings on Friday',
  'my calendar for the 21st',
])('"%s" is told that only today is known', async question => {
  expect(await askSchedule({}, question)).toContain(
    'only know your schedule for today',
  );
});

test("today's own weekday counts as today", async () => {
  expect(await askSchedule({}, 'my schedule for Monday')).toContain(
    'Your day is free',
  );
});
