import { FREE_QUERY, PRO_QUERY, type StateSequence } from './stateSequence';

export const PROGRESS_SEQUENCES: StateSequence[] = [
  {
    name: 'progress',
    query: FREE_QUERY,
    states: [
      {
        enter: (daykeep) => daykeep.openTab('Progress'),
        expectedText: 'More with Pro',
        name: 'free',
      },
      {
        enter: (daykeep) =>
          daykeep.changeServices(({ billing }) =>
            billing.reportEntitlement('annual'),
          ),
        expectedText: 'Check-ins in a row',
        name: 'dashboard',
      },
      {
        enter: (daykeep) => daykeep.chooseOption('Calendar'),
        expectedText: 'This month',
        name: 'calendar',
      },
      {
        enter: (daykeep) => daykeep.pressButton('Previous month'),
        expectedText: 'In December 2026',
        name: 'calendar-past-month',
      },
      {
        enter: (daykeep) => daykeep.pressButton('Full call history'),
        expectedText: 'Call history',
        name: 'call-history',
      },
      {
        enter: (daykeep) =>
          daykeep.changeServices(({ billing }) =>
            billing.reportEntitlement('none'),
          ),
        expectedText: 'is part of Pro',
        name: 'call-history-locked',
      },
    ],
  },
  {
    name: 'export',
    query: PRO_QUERY,
    states: [
      {
        enter: async (daykeep) => {
          await daykeep.openTab('Progress');
          await daykeep.pressButton('Export');
        },
        expectedText: 'In this PDF',
        name: 'form',
      },
      {
        enter: (daykeep) => daykeep.fillFields({ 'First day': '1/1/2030' }),
        expectedText: 'Fix the dates above',
        name: 'invalid',
      },
      {
        enter: async (daykeep) => {
          await daykeep.chooseOption('Last month');
          await daykeep.changeServices(({ pdfExporter }) => {
            pdfExporter.failsRender = true;
          });
          await daykeep.pressButton('Create PDF');
        },
        expectedText: 'The PDF was not made',
        name: 'failed-dialog',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Close');
          await daykeep.changeServices(({ pdfExporter }) => {
            pdfExporter.waitForRender = () => new Promise(() => undefined);
          });
          await daykeep.pressButton('Create PDF');
        },
        expectedText: 'Creating PDF',
        name: 'busy',
      },
      {
        enter: (daykeep) =>
          daykeep.changeServices(({ billing }) =>
            billing.reportEntitlement('none'),
          ),
        expectedText: 'is part of Pro',
        name: 'locked',
      },
    ],
  },
];
