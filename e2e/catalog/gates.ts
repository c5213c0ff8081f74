import { FREE_QUERY, type StateSequence } from './stateSequence';

export const GATE_SEQUENCES: StateSequence[] = [
  {
    name: 'lock',
    query: FREE_QUERY,
    states: [
      {
        enter: async (daykeep) => {
          await daykeep.openTab('Settings');
          await daykeep.toggleSwitch('App lock');
          await daykeep.waitForText('App lock is on');
          await daykeep.changeServices(({ authenticator }) => {
            authenticator.defersNextPrompt = true;
          });
          await daykeep.leaveAndReturn();
        },
        expectedText: 'Daykeep is locked',
        name: 'prompt',
      },
      {
        enter: (daykeep) =>
          daykeep.changeServices(({ authenticator }) =>
            authenticator.answerPrompt('cancelled'),
          ),
        expectedText: 'Still locked',
        name: 'cancelled',
      },
      {
        enter: async (daykeep) => {
          await daykeep.changeServices(({ authenticator }) => {
            authenticator.result = 'lockedOut';
          });
          await daykeep.pressButton('Unlock');
        },
        expectedText: 'Too many tries',
        name: 'locked-out',
      },
      {
        enter: async (daykeep) => {
          await daykeep.changeServices(({ authenticator }) => {
            authenticator.isPasscodeSet = false;
          });
          await daykeep.pressButton('Unlock');
        },
        expectedText: 'App lock is paused',
        name: 'passcode-removed',
      },
    ],
  },
  {
    name: 'storage',
    query: FREE_QUERY,
    states: [
      {
        enter: async (daykeep) => {
          await daykeep.waitForText('Not logged');
          await daykeep.changeServices(({ storage }) => {
            storage.failsWrites = true;
          });
          await daykeep.pressButton('Not called');
        },
        expectedText: 'Not saved yet',
        name: 'write-failed',
      },
      {
        enter: (daykeep) => daykeep.pressButton('Log call'),
        expectedText: 'Time of call',
        name: 'write-failed-sheet',
      },
      {
        enter: async (daykeep) => {
          await daykeep.changeServices(({ storage }) => {
            storage.failsWrites = false;
            storage.items.set('daykeep/rows/events', '{');
          });
          await daykeep.restart();
        },
        expectedText: 'Your records did not open',
        name: 'unreadable',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Try again');
          await daykeep.pressButton('Open my other records');
        },
        expectedText: 'Set aside your events?',
        name: 'set-aside-dialog',
      },
      {
        enter: async (daykeep) => {
          await daykeep.changeServices(({ storage }) => {
            storage.items.set(
              'daykeep/rows/events',
              '{"data":{},"version":999}',
            );
          });
          await daykeep.restart();
        },
        expectedText: 'Update the app',
        name: 'newer-version',
      },
      {
        enter: async (daykeep) => {
          await daykeep.changeServices(({ storage }) => {
            storage.readDelay = new Promise(() => undefined);
          });
          await daykeep.restart();
        },
        expectedText: 'Opening Daykeep',
        name: 'loading',
      },
    ],
  },
];
