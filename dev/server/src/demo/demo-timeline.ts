import { addDuration, compareInstants, HOUR_MS, type Instant } from '@plant-safety/domain/time/instant';
import type { FakeClock } from '../fakes/fake-clock';

/** A sequence of API calls. Between them it awaits `waitUntil` or `waitUntilHoursAgo`, and no other scenario. */
export type Scenario = () => Promise<void>;

const JOB_INTERVAL_MS = 6 * HOUR_MS;

/** Interleaves scenarios on a simulated clock, so that record numbers and histories are in time order. */
export class DemoTimeline {
  private readonly suspendedScenarios: { resumeAt: Instant; resume(): void }[] = [];
  private endTurn?: (error?: unknown) => void;

  constructor(
    private readonly clock: FakeClock,
    /** The time at which the history ends. */
    readonly endAt: Instant,
    readonly runJobs: () => Promise<void>,
  ) {}

  waitUntil(resumeAt: Instant): Promise<void> {
    return new Promise((resume) => {
      this.suspendedScenarios.push({ resumeAt, resume });
      this.endTurn?.();
    });
  }

  waitUntilHoursAgo(hourCount: number): Promise<void> {
    return this.waitUntil(this.getRelativeTime(-hourCount));
  }

  /** The time `hourCount` hours after `endAt`. */
  getRelativeTime(hourCount: number): Instant {
    return addDuration(this.endAt, hourCount * HOUR_MS);
  }

  /** Starts the scenarios in order. Each runs until its first wait before the next starts. */
  async runScenarios(scenarios: Scenario[]): Promise<void> {
    for (const scenario of scenarios) {
      await this.runTurn(
        () =>
          void scenario().then(
            () => this.endTurn?.(),
            (error: unknown) => this.endTurn?.(error),
          ),
      );
    }
    let nextJobRunAt = this.clock.getTime();
    for (;;) {
      const next = this.suspendedScenarios
        .sort((first, second) => compareInstants(first.resumeAt, second.resumeAt))
        .shift();
      if (!next) break;
      if (next.resumeAt > this.clock.getTime()) this.clock.setTime(next.resumeAt);
      if (next.resumeAt >= nextJobRunAt) {
        await this.runJobs();
        nextJobRunAt = addDuration(next.resumeAt, JOB_INTERVAL_MS);
      }
      await this.runTurn(next.resume);
    }
    this.clock.setTime(this.endAt);
    await this.runJobs();
  }

  /** Resolves when the resumed scenario waits again or ends. */
  private runTurn(resumeScenario: () => void): Promise<void> {
    return new Promise((resolve, reject) => {
      this.endTurn = (error) => (error ? reject(error) : resolve());
      resumeScenario();
    });
  }
}
