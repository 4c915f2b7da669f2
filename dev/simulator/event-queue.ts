import type { CancelTimeout } from '../../src/lib/clock';

interface QueuedEvent {
  dueMs: number;
  callback: () => void;
}

/** Callbacks ordered by due time, then by insertion. */
interface EventQueue {
  add(dueMs: number, callback: () => void): CancelTimeout;
  /** Removes and returns the first event that is due at `timeMs`. */
  takeDue(timeMs: number): QueuedEvent | null;
  getNextDueMs(): number | null;
  getCount(): number;
}

export function createEventQueue(): EventQueue {
  const events: QueuedEvent[] = [];

  return {
    add(dueMs, callback) {
      const event = { dueMs, callback };
      let index = events.length;

      while (index > 0 && events[index - 1].dueMs > dueMs) {
        index -= 1;
      }

      events.splice(index, 0, event);

      return () => {
        const currentIndex = events.indexOf(event);

        if (currentIndex !== -1) {
          events.splice(currentIndex, 1);
        }
      };
    },
    takeDue: timeMs =>
      events.length > 0 && events[0].dueMs <= timeMs
        ? (events.shift() ?? null)
        : null,
    getNextDueMs: () => (events.length > 0 ? events[0].dueMs : null),
    getCount: () => events.length
  };
}
