/** The subscription list of a stand-in. */
export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  emit(event: Event): void {
    for (const listener of this.listeners) {
      listener(event);
    }
  }

  subscribe = (listener: (event: Event) => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };
}
