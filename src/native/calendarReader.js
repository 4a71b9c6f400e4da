import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { NativeModules, Platform } from 'react-native';
import { ServiceError } from '../services/errors';

/** The Julian day number of 1970-01-01. Android indexes events by local Julian day. */
const EPOCH_JULIAN_DAY = 2440588;

function getLocalDay(date) {
  const midnight = startOfDay(date);
  return {
    startTime: midnight.getTime(),
    endTime: startOfDay(addDays(midnight, 1)).getTime(),
    julianDay:
      EPOCH_JULIAN_DAY + differenceInCalendarDays(date, new Date(1970, 0, 1)),
  };
}

function convertUtcToLocalMidnight(time) {
  const date = new Date(time);
  return new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
  ).getTime();
}

function normalizeEvent({ title, startTime, endTime, isAllDay }) {
  // Android stores the bounds of an all-day event as UTC midnights.
  const hasUtcBounds = isAllDay && Platform.OS === 'android';
  return {
    title: title.trim(),
    startTime: hasUtcBounds ? convertUtcToLocalMidnight(startTime) : startTime,
    endTime: hasUtcBounds ? convertUtcToLocalMidnight(endTime) : endTime,
    isAllDay,
  };
}

function isAttended({ isCancelled, isDeclined, isHidden }) {
  return !isCancelled && !isDeclined && !isHidden;
}

/** An event that only touches the day's first or last midnight belongs to the adjacent day. */
function isDuringDay(event, day) {
  return (
    event.startTime < day.endTime &&
    (event.endTime > day.startTime || event.startTime === day.startTime)
  );
}

async function readEvents(day) {
  try {
    return await NativeModules.CalendarReaderModule.readEvents(day);
  } catch (error) {
    const code = error.code === 'permission-denied' ? error.code : 'failed';
    throw new ServiceError(code, error.message, { cause: error });
  }
}

export function createCalendarReader() {
  return {
    async today() {
      const day = getLocalDay(new Date());
      const events = await readEvents(day);
      return events
        .filter(isAttended)
        .map(normalizeEvent)
        .filter(event => isDuringDay(event, day))
        .sort((first, second) => first.startTime - second.startTime);
    },
  };
}
