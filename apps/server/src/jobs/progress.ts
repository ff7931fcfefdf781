import { EventEmitter } from 'node:events';

/** Lets a call wait briefly for the jobs behind it. */
export class Progress {
  private readonly events = new EventEmitter().setMaxListeners(0);

  constructor(
    private readonly waitMs: number,
    private readonly stopping: AbortSignal,
  ) {
    stopping.addEventListener('abort', () =>
      this.events.eventNames().forEach((key) => this.events.emit(key)),
    );
  }

  announce(key: string): void {
    this.events.emit(key);
  }

  /** Reads again at each announcement, and returns the first answer that is done or the last before time runs out. */
  async waitFor<T>(key: string, read: () => Promise<T>, isDone: (answer: T) => boolean): Promise<T> {
    let timeIsUp = false;
    let wake = (): void => {};
    const onNews = (): void => wake();
    const timer = setTimeout(() => {
      timeIsUp = true;
      wake();
    }, this.waitMs);
    this.events.on(key, onNews);
    try {
      for (;;) {
        // Made before reading, so that news which arrives during the read is not missed.
        const news = new Promise<void>((resolve) => (wake = resolve));
        const answer = await read();
        if (isDone(answer) || timeIsUp || this.stopping.aborted) return answer;
        await news;
      }
    } finally {
      clearTimeout(timer);
      this.events.off(key, onNews);
    }
  }
}
