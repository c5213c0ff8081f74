import type { AppPage } from '../AppPage';

export const NEW_INSTALL_QUERY = 'now=2027-01-12T06:42';
export const FREE_QUERY = `${NEW_INSTALL_QUERY}&scenario=typical`;
export const PRO_QUERY = `${FREE_QUERY}&entitlement=lifetime`;

interface ScreenState {
  /** The steps from the previous state of the sequence, or from launch. */
  enter?: (daykeep: AppPage) => Promise<void>;
  /** Is visible once the state is reached. */
  expectedText: RegExp | string;
  name: string;
}

/** States that share one launch of the preview, which is the slow step. */
export interface StateSequence {
  /** Uses a desktop window, which shows the phone frame and the control panel. */
  isWide?: boolean;
  name: string;
  query: string;
  states: ScreenState[];
}

/** Lists each state, so that `--grep` finds a sequence by a state's full name. */
export function formatTitle({ name, states }: StateSequence): string {
  return states.map((state) => `${name}-${state.name}`).join(', ');
}

/** Calls `inspectState` in each state of `sequence`, with the state's full name. */
export async function visitStates(
  daykeep: AppPage,
  sequence: StateSequence,
  inspectState: (name: string) => Promise<void>,
): Promise<void> {
  await daykeep.open(sequence.query);
  for (const { enter, expectedText, name } of sequence.states) {
    await enter?.(daykeep);
    await daykeep.waitForText(expectedText);
    await inspectState(`${sequence.name}-${name}`);
  }
}
