import { createNativeError, selectPlatform } from './support/nativeModules';
import { NativeModules } from 'react-native';
import { createCalendarReader } from '../../src/native/calendarReader';
import { installFakeTimers } from '../support/fakeTimers';

const { CalendarReaderModule } = NativeModules;

/** Returns the local time `hour` hours into the tests' day, 1 January 2000. */
function getLocalTime(hour) {
  return new Date(2000, 0, 1, hour).getTime();
}

function buildEvent({ startHour = 9, endHour = 10, ...fields } = {}) {
  return {
    title: 'Lecture',
    startTime: getLocalTime(startHour),
    endTime: getLocalTime(endHour),
    isAllDay: false,
    ...fields,
  };
}

function readToday(nativeEvents) {
  CalendarReaderModule.readEvents.mockResolvedValue(nativeEvents);
  return createCalendarReader().today();
}

installFakeTimers();
beforeEach(() => jest.setSystemTime(getLocalTime(12)));

test.each([0, 23])('at hour %i the query is for the local day', async hour => {
  jest.setSystemTime(getLocalTime(hour));

  await readToday([]);

  expect(CalendarReaderModule.readEvents).toHaveBeenCalledWith({
    startTime: getLocalTime(0),
    endTime: getLocalTime(24),
    julianDay: 2451545,
  });
});

test('events are sorted by start time', async () => {
  const morningEvent = buildEvent();
  const eveningEvent = buildEvent({ startHour: 19, endHour: 20 });

  expect(await readToday([eveningEvent, morningEvent])).toEqual([
    morningEvent,
    eveningEvent,
  ]);
});

test.each(['isCancelled', 'isDeclined', 'isHidden'])(
  'an event with %s is dropped',
  async flagName => {
    expect(await readToday([buildEvent({ [flagName]: true })])).toEqual([]);
  },
);

test.each([
  { startHour: -2, endHour: 0, expectedCount: 0 },
  { startHour: -2, endHour: 1, expectedCount: 1 },
  { startHour: 0, endHour: 0, expectedCount: 1 },
  { startHour: 23, endHour: 25, expectedCount: 1 },
  { startHour: 24, endHour: 25, expectedCount: 0 },
])(
  'an event from hour $startHour to $endHour is listed $expectedCount times',
  async ({ expectedCount, ...hours }) => {
    expect(await readToday([buildEvent(hours)])).toHaveLength(expectedCount);
  },
);

test.each([
  ['permission-denied', 'permission-denied'],
  ['EUNSPECIFIED', 'failed'],
])('native error %s rejects with %s', async (nativeCode, expectedCode) => {
  CalendarReaderModule.readEvents.mockRejectedValue(
    createNativeError(nativeCode),
  );

  await expect(createCalendarReader().today()).rejects.toMatchObject({
    name: 'ServiceError',
    code: expectedCode,
  });
});

describe('on Android', () => {
  selectPlatform('android');

  test('an all-day event spans the local day', async () => {
    const [event] = await readToday([
      buildEvent({
        isAllDay: true,
        startTime: Date.UTC(2000, 0, 1),
        endTime: Date.UTC(2000, 0, 2),
      }),
    ]);

    expect(event).toEqual(
      buildEvent({ isAllDay: true, startHour: 0, endHour: 24 }),
    );
  });
});
