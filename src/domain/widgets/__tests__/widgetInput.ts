import { buildProfile } from '../../../../test/builders';
import { buildWidgetSnapshot, findCurrentEntry } from '../buildWidgetSnapshot';
import type { WidgetInput } from '../widgetContent';

/** A Tuesday. */
export const NOW = '2027-01-12T06:42';

export const PENDING_TEST = {
  callDate: '2027-01-12',
  createdAt: '2027-01-12T06:10',
  dueAt: '2027-01-12T17:00',
};

export function buildInput(fields: Partial<WidgetInput> = {}): WidgetInput {
  return {
    callsByDate: {},
    events: [],
    hours: { done: 0, required: null },
    isPro: true,
    pendingTests: [],
    profile: buildProfile(),
    showDetails: false,
    uses24HourClock: false,
    ...fields,
  };
}

/** What the widgets draw at `time` from a snapshot that was built at `NOW`. */
export function getContentAt(fields: Partial<WidgetInput>, time = NOW) {
  const snapshot = buildWidgetSnapshot(buildInput(fields), NOW);
  return findCurrentEntry(snapshot, time)?.content;
}
