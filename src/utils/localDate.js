import {
  addDays,
  eachDayOfInterval,
  endOfISOWeek,
  endOfMonth,
  lightFormat,
  parseISO,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';

// A local date is a 'YYYY-MM-DD' string. It names a calendar day in no time
// zone, and sorts chronologically as text.

export function toLocalDate(timestamp, utcOffsetMinutes) {
  return new Date(timestamp + utcOffsetMinutes * 60_000)
    .toISOString()
    .slice(0, 10);
}

/** The fields that fix when and where an entry was written. */
export function getCreationFields(clock) {
  const createdAt = clock.now();
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(createdAt);
  const localDate = toLocalDate(createdAt, utcOffsetMinutes);
  return { createdAt, utcOffsetMinutes, localDate };
}

export const getToday = clock => getCreationFields(clock).localDate;

/** Midnight of `localDate` in the runtime's zone, for date-fns and pickers. */
export const parseLocalDate = localDate => parseISO(localDate);

export const formatLocalDate = date => lightFormat(date, 'yyyy-MM-dd');

export function addLocalDays(localDate, dayCount) {
  return formatLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

function getRange(localDate, getStart, getEnd) {
  const date = parseLocalDate(localDate);
  return {
    startDate: formatLocalDate(getStart(date)),
    endDate: formatLocalDate(getEnd(date)),
  };
}

/** Monday to Sunday. */
export const getWeekRange = localDate =>
  getRange(localDate, startOfISOWeek, endOfISOWeek);

export const getMonthRange = localDate =>
  getRange(localDate, startOfMonth, endOfMonth);

export function listLocalDates({ startDate, endDate }) {
  return eachDayOfInterval({
    start: parseLocalDate(startDate),
    end: parseLocalDate(endDate),
  }).map(formatLocalDate);
}
