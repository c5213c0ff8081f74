import type { Entitlement } from '@/domain/records/settings';
import type { Billing } from '@/services/Billing';

export class FakeBilling implements Billing {
  entitlement: Entitlement = 'none';
  getEntitlement: Billing['getEntitlement'] = () =>
    Promise.resolve(this.entitlement);
  getManagementUrl = () => '';
  getProducts: Billing['getProducts'] = () => Promise.resolve([]);
  persistIn: (storage: Pick<Storage, 'getItem' | 'setItem'>) => void = () =>
    undefined;
  purchase: Billing['purchase'] = () => Promise.resolve('cancelled');
  restore: Billing['restore'] = () => Promise.resolve(this.entitlement);
  subscribe: Billing['subscribe'] = () => () => undefined;
}
