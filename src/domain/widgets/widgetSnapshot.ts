import type { CallOutcome } from '../records/call';
import type { LocalDateTime } from '../time/localDateTime';

// The format that the native widgets read: see docs/widgets.md. check:native
// compares this file with WidgetSnapshot.swift and WidgetSnapshot.kt.

export type WidgetIcon =
  'bell' | 'calendar' | 'check' | 'cross' | 'lock' | 'minus' | 'phone';

export interface CallContent {
  icon: WidgetIcon;
  label: string;
  url: string;
}

export interface DeadlineContent {
  countdown: string;
  /** Null when there is no deadline. */
  time: string | null;
  title: string;
  url: string;
}

/** A ring or a bar. */
export interface GaugeContent {
  caption: string;
  /** An integer from 0 to 100, or null when there is no total. */
  percent: number | null;
  url: string;
  value: string;
}

export interface WidgetContent {
  call: CallContent;
  deadline: DeadlineContent;
  hours: GaugeContent;
  term: GaugeContent;
}

/** What every widget shows instead of its content. */
export interface WidgetNotice {
  icon: WidgetIcon;
  message: string;
  title: string;
  url: string;
}

/** Exactly one of `content` and `notice` is null. */
export interface WidgetEntry {
  content: WidgetContent | null;
  notice: WidgetNotice | null;
  /** Wall-clock time. Native code resolves it in the device's current zone. */
  startsAt: LocalDateTime;
}

/** Widgets draw `entries`. The other fields are the values at `updatedAt`. */
export interface WidgetSnapshot {
  /** Sorted by `startsAt`. An entry lasts until the next one starts. */
  entries: WidgetEntry[];
  hoursDone: number | null;
  hoursRequired: number | null;
  nextDeadlineAt: LocalDateTime | null;
  nextDeadlineTitle: string | null;
  termPercent: number | null;
  todayOutcome: CallOutcome | null;
  updatedAt: LocalDateTime;
}
