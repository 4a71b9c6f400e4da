const EVENT_DURATION_MS = 60 * 60 * 1000;

function createEvent(title, hour, minute) {
  const startTime = new Date().setHours(hour, minute, 0, 0);
  return {
    title,
    startTime,
    endTime: startTime + EVENT_DURATION_MS,
    isAllDay: false,
  };
}

export function createSampleEvents() {
  return [
    createEvent('Biology lecture', 9, 30),
    createEvent('Study group', 14, 0),
  ];
}
