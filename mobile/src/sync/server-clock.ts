import { addDuration, getDurationMs, type Clock, type Instant } from '@plant-safety/domain/time/instant';

/** Smaller differences are network latency. Ignoring them keeps consecutive capture times in order. */
const MIN_CORRECTION_MS = 5000;

/** The device's clock, corrected by its last known offset from the server. */
export class ServerClock implements Clock {
  constructor(
    private readonly deviceClock: Clock,
    public offsetMs: number,
  ) {}

  getTime(): Instant {
    return addDuration(this.deviceClock.getTime(), this.offsetMs);
  }

  setServerTime(serverTime: Instant): void {
    const offsetMs = getDurationMs(this.deviceClock.getTime(), serverTime);
    if (Math.abs(offsetMs - this.offsetMs) >= MIN_CORRECTION_MS) this.offsetMs = offsetMs;
  }
}
