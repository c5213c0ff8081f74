import { FREE_QUERY, type StateSequence } from './stateSequence';

export const TODAY_SEQUENCES: StateSequence[] = [
  {
    name: 'today',
    query: FREE_QUERY,
    states: [
      {
        expectedText: 'Not logged',
        name: 'not-logged',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Log call');
          await daykeep.chooseOption('Tested');
        },
        expectedText: 'Time of call',
        name: 'call-sheet',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Close');
          await daykeep.pressButton('Discard');
          await daykeep.pressButton('Not called');
        },
        expectedText: 'Undo',
        name: 'logged-with-undo',
      },
      {
        enter: (daykeep) => daykeep.pressButton('Log call'),
        expectedText: 'Delete',
        name: 'call-sheet-edit',
      },
      {
        enter: (daykeep) => daykeep.pressButton('Delete'),
        expectedText: 'Delete this call?',
        name: 'delete-dialog',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Delete');
          await daykeep.pressButton('I have to test');
        },
        expectedText: 'When is it due?',
        name: 'pending-test-sheet',
      },
      {
        enter: async (daykeep) => {
          await daykeep.saveForm();
          await daykeep.waitForToastToHide();
        },
        expectedText: 'Test by 5:00 PM',
        name: 'pending-test',
      },
      {
        enter: (daykeep) => daykeep.pressButton('Cancel test'),
        expectedText: 'Cancel this test?',
        name: 'cancel-test-dialog',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Keep it');
          await daykeep.setLocalTime('2027-01-12T18:00');
        },
        expectedText: 'What happened?',
        name: 'overdue-test',
      },
    ],
  },
  {
    name: 'today-events',
    query: FREE_QUERY,
    states: [
      {
        enter: (daykeep) => daykeep.setLocalTime('2027-01-19T06:42'),
        expectedText: 'Did you go?',
        name: 'did-you-go',
      },
      {
        enter: (daykeep) => daykeep.pressButton('Rescheduled'),
        expectedText: 'No new date yet',
        name: 'reschedule-editor',
      },
      {
        enter: async (daykeep) => {
          await daykeep.toggleSwitch('No new date yet');
          await daykeep.saveForm();
          await daykeep.waitForToastToHide();
        },
        expectedText: 'What is the new date?',
        name: 'new-date-needed',
      },
    ],
  },
  {
    name: 'today-setup',
    query: FREE_QUERY,
    states: [
      {
        enter: async (daykeep) => {
          await daykeep.waitForText('Not logged');
          await daykeep.changeServices(({ notifier }) => {
            notifier.permission = 'denied';
          });
          await daykeep.leaveAndReturn();
        },
        expectedText: 'Notifications off',
        name: 'notifications-off',
      },
      {
        enter: async (daykeep) => {
          await daykeep.changeServices(({ notifier }) => {
            notifier.permission = 'granted';
            notifier.failsToSchedule = true;
            notifier.triggers.clear();
          });
          await daykeep.leaveAndReturn();
        },
        expectedText: 'Some reminders are not set',
        name: 'reminders-failed',
      },
      {
        enter: async (daykeep) => {
          await daykeep.changeServices(({ notifier }) => {
            notifier.failsToSchedule = false;
          });
          await daykeep.leaveAndReturn();
          await daykeep.openSettingsRow('Profile');
          await daykeep.toggleSwitch('I call a test line');
          await daykeep.saveForm();
          await daykeep.openTab('Today');
          await daykeep.waitForToastToHide();
        },
        expectedText: 'Next deadline',
        name: 'no-test-line',
      },
    ],
  },
];
