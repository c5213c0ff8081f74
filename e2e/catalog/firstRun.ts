import {
  NEW_INSTALL_QUERY,
  PRO_QUERY,
  type StateSequence,
} from './stateSequence';

export const FIRST_RUN_SEQUENCES: StateSequence[] = [
  {
    name: 'first-run',
    query: NEW_INSTALL_QUERY,
    states: [
      {
        expectedText: 'Stays on this phone',
        name: 'welcome',
      },
      {
        enter: (daykeep) => daykeep.pressButton('Get started'),
        expectedText: 'Your term',
        name: 'setup',
      },
      {
        enter: async (daykeep) => {
          await daykeep.fillFields({
            'End date': '1/12/2025',
            'Start date': '1/12/2026',
          });
        },
        expectedText: /after the start/,
        name: 'setup-invalid',
      },
      {
        enter: (daykeep) => daykeep.pressButton('Pick start date'),
        expectedText: 'January 2026',
        name: 'date-picker',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Close');
          await daykeep.pressButton('Back');
        },
        expectedText: 'Discard changes?',
        name: 'discard-dialog',
      },
    ],
  },
  {
    name: 'empty',
    query: NEW_INSTALL_QUERY,
    states: [
      {
        enter: (daykeep) => daykeep.pressButton('Skip for now'),
        expectedText: 'Nothing coming up',
        name: 'today',
      },
      {
        enter: (daykeep) => daykeep.openTab('Timeline'),
        expectedText: 'Nothing here yet',
        name: 'timeline',
      },
      {
        enter: (daykeep) => daykeep.openTab('Progress'),
        expectedText: 'See how far you are',
        name: 'progress',
      },
      {
        enter: (daykeep) => daykeep.openSettingsRow('Conditions'),
        expectedText: 'No conditions yet',
        name: 'conditions',
      },
      {
        enter: (daykeep) => daykeep.pressButton('Add conditions'),
        expectedText: 'One on each line',
        name: 'condition-sheet',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Close');
          await daykeep.pressButton('Back');
          await daykeep.openRow('Upcoming reminders');
        },
        expectedText: 'No reminders are set',
        name: 'upcoming-reminders',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Back');
          await daykeep.changeServices(({ billing }) =>
            billing.reportEntitlement('lifetime'),
          );
          await daykeep.openTab('Progress');
        },
        expectedText: 'Check-ins in a row',
        name: 'dashboard',
      },
      {
        enter: (daykeep) => daykeep.pressButton('Full call history'),
        expectedText: 'No calls yet',
        name: 'call-history',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Back');
          await daykeep.openSettingsRow('Widgets');
        },
        expectedText: 'Lock screen widgets',
        name: 'widgets',
      },
    ],
  },
  {
    isWide: true,
    name: 'preview',
    query: PRO_QUERY,
    states: [
      {
        expectedText: 'Not logged',
        name: 'frame',
      },
    ],
  },
];
