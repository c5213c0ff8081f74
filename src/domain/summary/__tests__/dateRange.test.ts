import { getPresetRanges } from '../dateRange';

const NO_TERM = { endDate: null, startDate: null };

test.each([
  ['an open term', '2025-03-01', '2028-03-01', '2025-03-01', '2027-01-12'],
  ['a past term', '2024-01-01', '2026-01-01', '2024-01-01', '2026-01-01'],
  ['a term without an end', '2025-03-01', null, '2025-03-01', '2027-01-12'],
  ['a future term', '2027-02-01', '2028-02-01', '2027-01-12', '2027-01-12'],
  ['no dates', null, null, '2027-01-12', '2027-01-12'],
])(
  'wholeTerm for %s is valid and ends by today',
  (_description, startDate, endDate, from, to) => {
    expect(
      getPresetRanges({ endDate, startDate }, '2027-01-12').wholeTerm,
    ).toEqual({ from, to });
  },
);

test.each([
  ['2027-01-12', '2026-12-01', '2026-12-31'],
  ['2028-03-31', '2028-02-01', '2028-02-29'],
])('lastMonth on %s is %s to %s', (today, from, to) => {
  expect(getPresetRanges(NO_TERM, today).lastMonth).toEqual({ from, to });
});

test('last90Days counts today as one of the 90', () => {
  expect(getPresetRanges(NO_TERM, '2027-01-12').last90Days).toEqual({
    from: '2026-10-15',
    to: '2027-01-12',
  });
});
