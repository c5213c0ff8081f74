import type { ReactNode } from 'react';

import { entitlementSchema } from '@/domain/records/settings';

import { STORE_OUTCOMES } from '../../test/FakeBilling';
import {
  Action,
  Checkbox,
  Group,
  Select,
  type ControlsProps,
} from './controls';

/** 20 s exceeds the app's timeout, so it also shows a late response. */
const RESPONSE_DELAYS_SECONDS = ['0', '3', '20'];

export function BillingControls({
  services: { billing, networkMonitor },
}: ControlsProps): ReactNode {
  return (
    <Group title="Store">
      <Select
        label="Store outcome"
        onChange={(outcome) => {
          billing.outcome = outcome;
        }}
        options={STORE_OUTCOMES}
        value={billing.outcome}
      />
      <Select
        label="Response delay (s)"
        onChange={(seconds) => {
          billing.responseDelayMs = Number(seconds) * 1000;
        }}
        options={RESPONSE_DELAYS_SECONDS}
        value={String(billing.responseDelayMs / 1000)}
      />
      <Select
        label="Account owns"
        onChange={(entitlement) => billing.reportEntitlement(entitlement)}
        options={entitlementSchema.options}
        value={billing.entitlement}
      />
      <Checkbox
        checked={billing.isTrialEligible}
        label="Eligible for the trial"
        onChange={(checked) => {
          billing.isTrialEligible = checked;
        }}
      />
      <Checkbox
        checked={!networkMonitor.isConnected}
        label="Offline"
        onChange={(checked) => networkMonitor.setConnected(!checked)}
      />
      {billing.pendingProductId !== null && (
        <Action
          label="Approve the pending purchase"
          onClick={() => billing.approvePendingPurchase()}
        />
      )}
      {billing.entitlement === 'annual' && (
        <Action
          label="Expire the annual plan"
          onClick={() => billing.reportEntitlement('none')}
        />
      )}
      {billing.entitlement === 'none' && (
        <Action
          label="Add a purchase to restore"
          onClick={() => {
            billing.entitlement = 'lifetime';
          }}
        />
      )}
    </Group>
  );
}
