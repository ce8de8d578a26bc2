type Listener<Event> = (event: Event) => Promise<void> | void;

/** An event source whose `emit` resolves when every listener has finished. */
export class Emitter<Event = void> {
  private readonly listeners = new Set<Listener<Event>>();

  subscribe = (listener: Listener<Event>): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async emit(event: Event): Promise<void> {
    await Promise.all([...this.listeners].map(listener => listener(event)));
  }

  removeListeners(): void {
    this.listeners.clear();
  }
}
