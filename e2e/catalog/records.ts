import {
  FREE_QUERY,
  NEW_INSTALL_QUERY,
  PRO_QUERY,
  type StateSequence,
} from './stateSequence';

/** 80 characters, the longest that an event accepts. */
const LONG_TITLE =
  'Intensive outpatient relapse prevention group at the Riverside Center, room 204B';

export const RECORD_SEQUENCES: StateSequence[] = [
  {
    name: 'timeline',
    query: FREE_QUERY,
    states: [
      {
        enter: (daykeep) => daykeep.openTab('Timeline'),
        expectedText: 'Upcoming',
        name: 'filled',
      },
      {
        enter: (daykeep) => daykeep.pressButton('Add'),
        expectedText: 'What are you adding?',
        name: 'add-sheet',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Close');
          await daykeep.pressButton('Search');
          await daykeep.fillFields({ 'Search entries': 'food' });
        },
        expectedText: /^3 hours$/,
        name: 'search',
      },
      {
        enter: (daykeep) => daykeep.fillFields({ 'Search entries': 'zebra' }),
        expectedText: 'Nothing found',
        name: 'nothing-found',
      },
    ],
  },
  {
    name: 'event',
    query: NEW_INSTALL_QUERY,
    states: [
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Skip for now');
          await daykeep.openNewEditor('Event');
        },
        expectedText: 'New event',
        name: 'new',
      },
      {
        enter: (daykeep) =>
          daykeep.fillFields({ Date: '2/30/2027', Time: '25:61' }),
        expectedText: 'There is no hour 25.',
        name: 'invalid',
      },
      {
        enter: async (daykeep) => {
          await daykeep.fillFields({
            Date: '1/13/2027',
            Time: '10:30',
            Title: LONG_TITLE,
          });
          await daykeep.chooseOption('AM');
          await daykeep.openRow('Repeat');
          await daykeep.chooseOption(/week$|^Weekly$/i);
        },
        expectedText: 'On these days',
        name: 'repeat',
      },
      {
        enter: async (daykeep) => {
          await daykeep.saveForm();
          await daykeep.waitForToastToHide();
        },
        expectedText: /^Intensive outpatient/,
        name: 'long-title-timeline',
      },
      {
        enter: (daykeep) => daykeep.openTab('Today'),
        expectedText: 'Next deadline',
        name: 'long-title-today',
      },
      {
        enter: (daykeep) => daykeep.openRow(LONG_TITLE),
        expectedText: 'Edit event',
        name: 'series',
      },
      {
        enter: async (daykeep) => {
          await daykeep.fillFields({ Location: 'Room 12' });
          await daykeep.pressButton('Save');
        },
        expectedText: 'Change which events?',
        name: 'edit-series-dialog',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Cancel');
          await daykeep.pressButton('Delete');
        },
        expectedText: 'Delete which events?',
        name: 'delete-series-dialog',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Cancel');
          await daykeep.discardChanges();
          await daykeep.changeServices(({ linkOpener }) =>
            linkOpener.incomingUrls.emit('daykeep://event/deleted'),
          );
        },
        expectedText: 'This event was deleted',
        name: 'deleted',
      },
    ],
  },
  {
    name: 'event-calendar',
    query: PRO_QUERY,
    states: [
      {
        enter: async (daykeep) => {
          await daykeep.openRow('Review hearing');
          await daykeep.toggleSwitch('Add to Calendar');
        },
        expectedText: 'Others may see your calendar',
        name: 'first-use-dialog',
      },
      {
        enter: async (daykeep) => {
          await daykeep.changeServices(({ deviceCalendar }) => {
            deviceCalendar.accessAfterRequest = 'denied';
          });
          await daykeep.pressButton('Add as “Appointment”');
        },
        expectedText: 'Calendar access is off',
        name: 'denied',
      },
    ],
  },
  {
    name: 'hours',
    query: FREE_QUERY,
    states: [
      {
        enter: async (daykeep) => {
          await daykeep.openTab('Timeline');
          await daykeep.chooseOption('Hours');
        },
        expectedText: /^4\.5 hours$/,
        name: 'timeline',
      },
      {
        enter: (daykeep) => daykeep.openNewEditor('Service hours'),
        expectedText: 'Organization',
        name: 'new',
      },
      {
        enter: (daykeep) => daykeep.fillFields({ Hours: '25' }),
        expectedText: 'up to 24 hours',
        name: 'invalid',
      },
      {
        enter: async (daykeep) => {
          await daykeep.discardChanges();
          await daykeep.pressButton(/hours$/);
        },
        expectedText: 'Edit hours',
        name: 'edit',
      },
    ],
  },
  {
    name: 'payment',
    query: FREE_QUERY,
    states: [
      {
        enter: async (daykeep) => {
          await daykeep.openTab('Timeline');
          await daykeep.chooseOption('Payments');
        },
        expectedText: /^\$120\.00 paid$/,
        name: 'timeline',
      },
      {
        enter: (daykeep) => daykeep.openNewEditor('Payment'),
        expectedText: 'New payment',
        name: 'new',
      },
      {
        enter: (daykeep) => daykeep.fillFields({ Amount: '0' }),
        expectedText: 'Enter an amount above $0.',
        name: 'invalid',
      },
      {
        enter: async (daykeep) => {
          await daykeep.fillFields({ Amount: '1234567.89' });
          await daykeep.saveForm();

          await daykeep.waitForToastToHide();
        },
        expectedText: '$1,234,567.89',
        name: 'seven-figures-timeline',
      },
      {
        enter: (daykeep) => daykeep.pressButton(/1,234,567/),
        expectedText: 'Edit payment',
        name: 'seven-figures-editor',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Back');
          await daykeep.changeServices(({ billing }) =>
            billing.reportEntitlement('lifetime'),
          );
          await daykeep.openTab('Progress');
        },
        expectedText: 'more than owed',
        name: 'seven-figures-dashboard',
      },
    ],
  },
];
