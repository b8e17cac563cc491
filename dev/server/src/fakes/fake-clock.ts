import { addDuration, type Clock, type Instant } from '@plant-safety/domain/time/instant';

export class FakeClock implements Clock {
  constructor(private time: Instant) {}

  getTime(): Instant {
    return this.time;
  }

  /** Accepts any UTC offset. */
  setTime(time: string): void {
    this.time = new Date(time).toISOString();
  }

  advanceTime(durationMs: number): void {
    this.time = addDuration(this.time, durationMs);
  }
}
