// Events that the phone holds until the app is there to hear them.

export interface Inbox<Event> {
  post(event: Event): void;
  listen(listener: (event: Event) => void): void;
  /** Forgets the listener, as when the process dies. */
  close(): void;
}

export function createInbox<Event>(): Inbox<Event> {
  const held: Event[] = [];
  let listener: ((event: Event) => void) | null = null;

  return {
    post(event) {
      if (listener) listener(event);
      else held.push(event);
    },
    listen(next) {
      listener = next;
      held.splice(0).forEach(event => next(event));
    },
    close() {
      listener = null;
    },
  };
}
