import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import type { Rows } from '@/store/persistence/rows';

const LIST_ROW_NAMES = ['conditions', 'events', 'payments', 'serviceEntries'];

/** What the app writes to the settings row by itself. */
const ENTITLEMENT_FIELDS = ['entitlementCheckedAt', 'proEntitlement'];

/** JSON text by record key, such as `events/1`. An absent record has no key. */
export type Records = Record<string, string | undefined>;

/** A date has either a call or a pending test. A setting at its default is absent. */
export function flattenRows(rows: Rows): Records {
  const { calls, profile, settings } = rows;
  const entries = [
    ...LIST_ROW_NAMES.flatMap((name) =>
      rows[name].items.map((item) => [`${name}/${item.id}`, item]),
    ),
    ...Object.values(calls.byDate).map((call) => [
      `calls/${call.date}`,
      { ...call, createdAt: undefined },
    ]),
    ...calls.pendingTests.map((test) => [`calls/${test.callDate}`, test]),
    ...profile.callWeekdaysChanges.map((change) => ['profile/days', change]),
    ...Object.keys(DEFAULT_SETTINGS)
      .filter((name) => !ENTITLEMENT_FIELDS.includes(name))
      .filter((name) => `${settings[name]}` !== `${DEFAULT_SETTINGS[name]}`)
      .map((name) => [`settings/${name}`, settings[name]]),
  ];
  const records = Object.fromEntries(
    entries.map(([key, value]) => [key, JSON.stringify(value)]),
  );
  expect(Object.keys(records)).toHaveLength(entries.length);
  return records;
}

/**
 * The versions of the records since the last confirmed one. The storage may
 * hold any of them, record by record, since rows are written one at a time.
 */
export class RecordModel {
  private versions: Records[];

  constructor(records: Records) {
    this.versions = [records];
  }

  /** What the screens must show. */
  get latest(): Records {
    return this.versions[this.versions.length - 1];
  }

  /** Returns the function that confirms this version as stored. */
  addVersion(records: Records) {
    this.versions.push(records);
    return () => {
      this.versions.splice(0, Math.max(this.versions.indexOf(records), 0));
    };
  }

  /** The keys whose value in `storedRecords` is in no allowed version. */
  findViolations(storedRecords: Records) {
    const keys = Object.keys(
      Object.assign({}, storedRecords, ...this.versions),
    );
    return keys.filter((key) =>
      this.versions.every((version) => version[key] !== storedRecords[key]),
    );
  }
}
