import { buildPayment } from '../../../../test/builders';
import {
  decodeRow,
  encodeRow,
  isRowTooLarge,
  NewerVersionError,
} from '../rowFormat';

const PAYMENTS_ROW = JSON.stringify({
  data: { items: [buildPayment()] },
  version: 1,
});

describe('decodeRow', () => {
  test.each([
    '',
    'null',
    '{"data":{"items":[',
    '{"version":1}',
    '{"data":{}}',
    '{"data":{},"version":0}',
  ])('throws on %j', (text) => {
    expect(() => decodeRow('payments', text)).toThrow();
  });

  test('throws NewerVersionError on a later format', () => {
    expect(() => decodeRow('payments', '{"data":{},"version":999}')).toThrow(
      NewerVersionError,
    );
  });

  test('runs the migrations after the stored version in order', () => {
    const appendNote =
      (suffix) =>
      (_name, { items }) => ({
        items: items.map((item) => ({
          ...item,
          notes: `${item.notes ?? ''}${suffix}`,
        })),
      });
    expect(
      decodeRow('payments', PAYMENTS_ROW, [appendNote('a'), appendNote('b')]),
    ).toEqual({
      items: [buildPayment({ notes: 'ab' })],
    });
  });

  test('throws when a migration returns invalid records', () => {
    expect(() =>
      decodeRow('payments', PAYMENTS_ROW, [() => ({ items: [{ id: 'a' }] })]),
    ).toThrow(/amountCents/);
  });
});

describe('isRowTooLarge', () => {
  test.each([
    ['a', 1_800_000, false],
    ['a', 1_900_000, true],
    ['法', 600_000, false],
    ['法', 640_000, true],
    ['🙂', 480_000, true],
  ])('%s repeated %d times gives %s', (character, count, expected) => {
    expect(isRowTooLarge(encodeRow({ text: character.repeat(count) }))).toBe(
      expected,
    );
  });
});
