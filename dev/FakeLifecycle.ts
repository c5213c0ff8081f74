import type { AppLifecycle, LifecycleState } from '@/services/AppLifecycle';

import { Emitter } from './Emitter';

export class FakeLifecycle implements AppLifecycle {
  private readonly changes = new Emitter<LifecycleState>();
  private state: LifecycleState = 'active';

  subscribe = this.changes.subscribe;

  getState = (): LifecycleState => this.state;

  setState(state: LifecycleState): void {
    this.state = state;
    this.changes.emit(state);
  }
}
