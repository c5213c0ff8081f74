import { MIGRATIONS } from './migrations';
import type { RowName } from './rows';
import { ROW_SCHEMAS } from './rowSchemas';

/** Android cannot read back a row of about 2 MB. */
export const MAX_ROW_BYTES = 1_900_000;

const MAX_BYTES_PER_CODE_UNIT = 3;

export class NewerVersionError extends Error {}

interface Envelope {
  data: object;
  version: number;
}

function isEnvelope(value: unknown): value is Envelope {
  const { data, version } = (value ?? {}) as Record<string, unknown>;
  return (
    typeof data === 'object' &&
    data !== null &&
    Number.isInteger(version) &&
    Number(version) >= 1
  );
}

export function encodeRow(data: object): string {
  return JSON.stringify({ data, version: MIGRATIONS.length + 1 });
}

/** Throws unless `text` is whole. Only migrated data is validated by record. */
export function decodeRow(
  rowName: RowName,
  text: string,
  migrations = MIGRATIONS,
): object {
  const envelope: unknown = JSON.parse(text);
  if (!isEnvelope(envelope)) {
    throw new Error(`Row ${rowName} has no valid data and version fields.`);
  }
  const formatVersion = migrations.length + 1;
  if (envelope.version > formatVersion) {
    throw new NewerVersionError(
      `Row ${rowName} has version ${envelope.version}; the app reads up to ${formatVersion}.`,
    );
  }
  if (envelope.version === formatVersion) {
    return envelope.data;
  }
  const migratedData = migrations
    .slice(envelope.version - 1)
    .reduce((data, migrate) => migrate(rowName, data), envelope.data);
  return ROW_SCHEMAS[rowName].parse(migratedData);
}

function countUtf8Bytes(text: string): number {
  const nonAsciiText = text.replace(/[ -~]+/g, '');
  // encodeURIComponent writes each UTF-8 byte as three characters.
  const nonAsciiByteCount = encodeURIComponent(nonAsciiText).length / 3;
  return text.length - nonAsciiText.length + nonAsciiByteCount;
}

/** `text` comes from `encodeRow`, which escapes unpaired surrogates. */
export function isRowTooLarge(text: string): boolean {
  return (
    text.length * MAX_BYTES_PER_CODE_UNIT > MAX_ROW_BYTES &&
    countUtf8Bytes(text) > MAX_ROW_BYTES
  );
}
