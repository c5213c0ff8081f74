import { getTermProgress } from '../term';

const DATES = { endDate: '2026-01-01', startDate: '2024-01-01' };

test.each([
  ['2023-12-01', 0, 762],
  ['2024-01-01', 0, 731],
  ['2025-01-01', 50, 365],
  ['2025-12-30', 100, 2],
  ['2026-01-01', 100, 0],
  ['2026-06-01', 100, 0],
])(
  'on %s the term is at %i percent with %i days left',
  (today, percent, daysLeft) => {
    expect(getTermProgress(DATES, today)).toMatchObject({ daysLeft, percent });
  },
);

test.each(['startDate', 'endDate'])(
  'the progress is null without %s',
  (field) => {
    expect(
      getTermProgress({ ...DATES, [field]: null }, '2025-01-01'),
    ).toBeNull();
  },
);
