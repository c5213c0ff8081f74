/** A system prompt makes an iOS app inactive without sending it to background. */
export type LifecycleState = 'active' | 'background' | 'inactive';

export interface AppLifecycle {
  getState: () => LifecycleState;
  /** Returns the unsubscriber. */
  subscribe: (listener: (state: LifecycleState) => void) => () => void;
}
