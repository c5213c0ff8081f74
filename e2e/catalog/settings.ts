import { FREE_QUERY, PRO_QUERY, type StateSequence } from './stateSequence';

export const SETTINGS_SEQUENCES: StateSequence[] = [
  {
    name: 'settings',
    query: PRO_QUERY,
    states: [
      {
        enter: (daykeep) => daykeep.openTab('Settings'),
        expectedText: 'Privacy',
        name: 'list',
      },
      {
        enter: (daykeep) => daykeep.openRow('Profile'),
        expectedText: 'Your term',
        name: 'profile',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Back');
          await daykeep.openRow('Conditions');
        },
        expectedText: 'Tap a condition',
        name: 'conditions',
      },
      {
        enter: (daykeep) => daykeep.openRow('Finish outpatient treatment'),
        expectedText: 'Edit condition',
        name: 'condition-sheet',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Close');
          await daykeep.pressButton('Back');
          await daykeep.openRow('Amounts owed');
        },
        expectedText: 'does not add interest',
        name: 'amounts-owed',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Back');
          await daykeep.openRow('Your data');
        },
        expectedText: 'What is stored',
        name: 'your-data',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Back');
          await daykeep.openRow('Widgets');
        },
        expectedText: 'Lock screen widgets',
        name: 'widgets',
      },
      {
        enter: (daykeep) =>
          daykeep.changeServices(({ billing }) =>
            billing.reportEntitlement('none'),
          ),
        expectedText: 'Widgets are part of Pro',
        name: 'widgets-locked',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Back');
          await daykeep.openRow('Support resources');
        },
        expectedText: 'National Helpline',
        name: 'support',
      },
      {
        enter: async (daykeep) => {
          await daykeep.changeServices(({ linkOpener }) => {
            linkOpener.canOpenUrls = false;
          });
          await daykeep.pressButton('Call 988');
        },
        expectedText: 'cannot make calls',
        name: 'error-toast',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Back');
          await daykeep.openRow('Delete all data');
          await daykeep.waitForToastToHide();
        },
        expectedText: 'You cannot undo this',
        name: 'delete-all-data',
      },
    ],
  },
  {
    name: 'reminders',
    query: FREE_QUERY,
    states: [
      {
        enter: async (daykeep) => {
          await daykeep.openSettingsRow('Call reminder times');
          await daykeep.toggleSwitch('Second reminder');
        },
        expectedText: 'Second reminder time',
        name: 'daily',
      },
      {
        enter: (daykeep) => daykeep.openRow('Reminder time'),
        expectedText: 'Pick a time',
        name: 'time-sheet',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Close');
          await daykeep.pressButton('Back');
          await daykeep.openRow('Deadline reminders');
        },
        expectedText: '7 days before',
        name: 'deadlines',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Back');
          await daykeep.openRow('Upcoming reminders');
        },
        expectedText: 'Your phone has',
        name: 'upcoming',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Back');
          await daykeep.changeServices(({ notifier }) => {
            notifier.permission = 'denied';
          });
          await daykeep.leaveAndReturn();
        },
        expectedText: 'Notifications off',
        name: 'settings-notifications-off',
      },
    ],
  },
];
