import { buildCall, buildEvent } from '../../../../test/builders';
import { createTestServices } from '../../../../test/createTestServices';
import { getRuntime } from '../../runtime';
import { selectCategoryBalances, selectHoursProgress } from '../../selectors';
import { saveCall } from '../../slices/calls';
import { setClock } from '../../slices/clock';
import {
  selectEventTracks,
  selectMonthlyTotals,
  selectOutcomeCounts,
  selectTrackedConditions,
} from '../selectors';

async function createLoadedStore() {
  const runtime = getRuntime(createTestServices({ events: [buildEvent()] }));
  await runtime.synchronize();
  return runtime.store;
}

test.each(
  Object.entries({
    selectCategoryBalances,
    selectEventTracks,
    selectHoursProgress,
    selectMonthlyTotals,
    selectTrackedConditions,
  }),
)('%s keeps its result when a call is saved', async (_name, selector) => {
  const store = await createLoadedStore();
  const previousResult = selector(store.getState());
  store.dispatch(saveCall(buildCall()));
  expect(selector(store.getState())).toBe(previousResult);
});

test.each(
  Object.entries({
    selectEventTracks,
    selectMonthlyTotals,
    selectOutcomeCounts,
  }),
)('%s keeps its result when the clock ticks', async (_name, selector) => {
  const store = await createLoadedStore();
  const previousResult = selector(store.getState());
  store.dispatch(
    setClock({ ...store.getState().clock, now: '2027-01-12T06:43' }),
  );
  expect(selector(store.getState())).toBe(previousResult);
});

test('an event counts as unanswered from the minute that it starts', async () => {
  const store = await createLoadedStore();
  store.dispatch(
    setClock({ ...store.getState().clock, now: '2027-01-22T14:00' }),
  );
  expect(selectEventTracks(store.getState())).toContainEqual(
    expect.objectContaining({ kind: 'courtDate', unansweredCount: 1 }),
  );
});
