import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const JUST_NOW_S = 3;

/** "today", "yesterday", "6 Jan", or "6 Jan 2026" in another year. */
export function formatDay(time) {
  const date = dayjs(time);
  const now = dayjs();
  if (date.isSame(now, 'day')) {
    return 'today';
  }
  if (date.isSame(now.subtract(1, 'day'), 'day')) {
    return 'yesterday';
  }
  return date.format(date.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

export function formatTime(time) {
  return dayjs(time).format('HH:mm:ss');
}

export function formatDayAndTime(time) {
  const day = formatDay(time);
  return `${day[0].toUpperCase()}${day.slice(1)}, ${formatTime(time)}`;
}

export function formatAge(time, nowMs) {
  const ageS = dayjs(nowMs).diff(time, 'second');
  if (ageS < JUST_NOW_S) {
    return 'just now';
  }
  if (ageS < 60) {
    return `${ageS} s ago`;
  }
  if (ageS < 60 * 60) {
    return `${Math.floor(ageS / 60)} min ago`;
  }
  return `${formatDay(time)}, ${dayjs(time).format('HH:mm')}`;
}

/** ISO 8601 in the phone's time zone, with its UTC offset. */
export function formatIsoTime(time) {
  return dayjs(time).format();
}

export function formatFileTime(time) {
  return dayjs(time).format('YYYY-MM-DD-HHmmss');
}

export function formatTimeAtOffset(time, utcOffsetMinutes) {
  const date = dayjs.utc(time);
  // utcOffset() is an hour off near a daylight saving change of the phone's zone.
  const dateText = date
    .add(utcOffsetMinutes, 'minute')
    .format('D MMM YYYY, HH:mm:ss');
  return `${dateText} UTC${date.utcOffset(utcOffsetMinutes).format('Z')}`;
}
