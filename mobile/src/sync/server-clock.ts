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

  /**
   * The server read `serverTime` between the device time `sentAt` and now, which bounds the offset.
   * A slow response has wide bounds, so it leaves a correct offset unchanged.
   */
  setServerTime(serverTime: Instant, sentAt: Instant): void {
    const minOffsetMs = getDurationMs(this.deviceClock.getTime(), serverTime);
    const maxOffsetMs = getDurationMs(sentAt, serverTime);
    const offsetMs = Math.max(minOffsetMs, Math.min(maxOffsetMs, this.offsetMs));
    if (Math.abs(offsetMs - this.offsetMs) >= MIN_CORRECTION_MS) this.offsetMs = offsetMs;
  }
}
