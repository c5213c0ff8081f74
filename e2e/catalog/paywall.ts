import { FREE_QUERY, type StateSequence } from './stateSequence';

export const PAYWALL_SEQUENCES: StateSequence[] = [
  {
    name: 'paywall',
    query: FREE_QUERY,
    states: [
      {
        enter: (daykeep) => daykeep.openSettingsRow('Daykeep Pro'),
        expectedText: 'Start free trial',
        name: 'trial',
      },
      {
        enter: (daykeep) => daykeep.pressButton('Restore purchase'),
        expectedText: 'Nothing to restore',
        name: 'nothing-to-restore',
      },
      {
        enter: async (daykeep) => {
          await daykeep.changeServices(({ billing }) => {
            billing.outcome = 'cancelled';
          });
          await daykeep.pressButton('Start free trial');
        },
        expectedText: 'You were not charged.',
        name: 'cancelled',
      },
      {
        enter: async (daykeep) => {
          await daykeep.changeServices(({ billing }) => {
            billing.outcome = 'pending';
          });
          await daykeep.pressButton('Start free trial');
        },
        expectedText: 'Purchase pending',
        name: 'pending',
      },
      {
        enter: async (daykeep) => {
          await daykeep.changeServices(({ billing }) =>
            billing.approvePendingPurchase(),
          );
          await daykeep.openRow('Daykeep Pro');
          await daykeep.waitForToastToHide();
        },
        expectedText: 'You have the annual plan',
        name: 'annual',
      },
      {
        enter: async (daykeep) => {
          await daykeep.changeServices(({ billing }) => {
            billing.outcome = 'success';
          });
          await daykeep.pressButton('Buy lifetime');
        },
        expectedText: 'keeps renewing until you cancel it',
        name: 'cancel-annual-dialog',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Later');
          await daykeep.openRow('Daykeep Pro');
        },
        expectedText: 'Yours to keep',
        name: 'lifetime',
      },
    ],
  },
  {
    name: 'paywall-store',
    query: FREE_QUERY,
    states: [
      {
        enter: async (daykeep) => {
          await daykeep.changeServices(({ billing }) => {
            billing.outcome = 'unavailable';
          });
          await daykeep.openSettingsRow('Daykeep Pro');
        },
        expectedText: 'Store unavailable, try later',
        name: 'unavailable',
      },
      {
        enter: async (daykeep) => {
          await daykeep.changeServices(({ billing }) => {
            billing.outcome = 'success';
            billing.isTrialEligible = false;
          });
          await daykeep.pressButton('Try again');
        },
        expectedText: 'Subscribe',
        name: 'no-trial',
      },
      {
        enter: async (daykeep) => {
          await daykeep.changeServices(({ billing }) => {
            billing.responseDelayMs = 600_000;
          });
          await daykeep.pressButton('Subscribe');
        },
        expectedText: 'Subscribe',
        name: 'purchasing',
      },
      {
        enter: async (daykeep) => {
          await daykeep.pressButton('Close');
          await daykeep.openRow('Daykeep Pro');
        },
        expectedText: 'Getting prices',
        name: 'loading',
      },
    ],
  },
];
