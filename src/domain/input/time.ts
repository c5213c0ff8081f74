import {
  formatTwelveHourDigits,
  getMeridiem,
  type Meridiem,
} from '../format/times';
import { createTime, type LocalTime } from '../time/localDateTime';
import { acceptValue, rejectInput, type ParseResult } from './parseResult';
import { normalizeInput } from './text';

/** A time field's text and its AM/PM switch. */
export interface TimeInput {
  meridiem: Meridiem | null;
  text: string;
}

const TIME_FORMAT =
  /^(\d{1,2}?)(?:[:.,; ]?(\d{2}))?\s*(?:([ap])\.?\s?(?:m\.?)?)?$/;
const NAMED_TIMES = new Map([
  ['midnight', '00:00'],
  ['noon', '12:00'],
]);

export function toTimeInput(
  time: LocalTime | null,
  uses24HourClock: boolean,
): TimeInput {
  if (time === null || uses24HourClock) {
    return { meridiem: null, text: time ?? '' };
  }
  return { meridiem: getMeridiem(time), text: formatTwelveHourDigits(time) };
}

function applyMeridiem(hour: number, meridiem: Meridiem): number {
  return (hour % 12) + (meridiem === 'PM' ? 12 : 0);
}

/** A typed "pm", or an hour that only a 24-hour clock has, overrides the switch. */
export function parseTime(
  input: TimeInput,
  uses24HourClock: boolean,
): ParseResult<LocalTime> {
  const text = normalizeInput(input.text);
  if (text === '') {
    return rejectInput('Enter a time.');
  }
  const namedTime = NAMED_TIMES.get(text);
  if (namedTime !== undefined) {
    return acceptValue(namedTime);
  }
  const match = TIME_FORMAT.exec(text);
  if (!match) {
    return rejectInput('Write the time like 9:30.');
  }
  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  if (hour > 23) {
    return rejectInput(`There is no hour ${hour}.`);
  }
  if (minute > 59) {
    return rejectInput('Minutes go from 00 to 59.');
  }

  const isAmbiguousHour = hour >= 1 && hour <= 12;
  if (match[3] !== undefined) {
    const typedMeridiem = match[3] === 'a' ? 'AM' : 'PM';
    const resolvedHour = applyMeridiem(hour, typedMeridiem);
    return isAmbiguousHour || resolvedHour === hour
      ? acceptValue(createTime(resolvedHour, minute))
      : rejectInput(`Hour ${hour} is not in the ${typedMeridiem}.`);
  }
  if (uses24HourClock || !isAmbiguousHour) {
    return acceptValue(createTime(hour, minute));
  }
  return input.meridiem === null
    ? rejectInput('Choose AM or PM.')
    : acceptValue(createTime(applyMeridiem(hour, input.meridiem), minute));
}
