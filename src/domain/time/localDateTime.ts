import {
  fromEpochDay,
  padTwoDigits,
  toEpochDay,
  type LocalDate,
} from './localDate';

/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;

/** A wall-clock date and time without a zone, `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;

export const MILLISECONDS_PER_MINUTE = 60_000;

const MINUTES_PER_DAY = 1440;

export function createTime(hour: number, minute: number): LocalTime {
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

export function getHour(time: LocalTime): number {
  return Number(time.slice(0, 2));
}

export function createDateTime(
  date: LocalDate,
  time: LocalTime,
): LocalDateTime {
  return `${date}T${time}`;
}

export function getDate(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTime(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11, 16);
}

/** Wall-clock minutes since 1970-01-01T00:00, ignoring zones and DST. */
export function toWallClockMinutes(dateTime: LocalDateTime): number {
  const time = getTime(dateTime);
  const minuteOfDay = getHour(time) * 60 + Number(time.slice(3));
  return toEpochDay(getDate(dateTime)) * MINUTES_PER_DAY + minuteOfDay;
}

export function fromWallClockMinutes(minutes: number): LocalDateTime {
  const epochDay = Math.floor(minutes / MINUTES_PER_DAY);
  const minuteOfDay = minutes - epochDay * MINUTES_PER_DAY;
  return createDateTime(
    fromEpochDay(epochDay),
    createTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60),
  );
}

/** Wall-clock arithmetic: the result ignores DST transitions. */
export function addMinutes(
  dateTime: LocalDateTime,
  minuteCount: number,
): LocalDateTime {
  return fromWallClockMinutes(toWallClockMinutes(dateTime) + minuteCount);
}
