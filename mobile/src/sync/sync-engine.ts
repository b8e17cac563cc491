import { DomainError } from '@plant-safety/domain/errors/domain-errors';
import { pullChanges } from './change-puller';
import { sendPendingCommands, sendPendingUploads } from './command-sender';
import { RetryLoop } from './retry-loop';
import type { SyncContext } from './sync-context';

const POLL_INTERVAL_MS = 30_000;
const STREAM_RECONNECT_DELAY_MS = 1000;

function logUnexpectedError(error: unknown): void {
  if (!(error instanceof DomainError)) console.warn(error);
}

/** Four independent loops, so that a pull, a photo or a dead stream never delays a command. */
export class SyncEngine {
  private readonly commandLoop = new RetryLoop(() => this.sendCommands(), POLL_INTERVAL_MS);
  private readonly pullLoop = new RetryLoop(() => this.pullRecords(), POLL_INTERVAL_MS);
  private readonly uploadLoop = new RetryLoop(() => sendPendingUploads(this.context), POLL_INTERVAL_MS);
  private readonly streamLoop = new RetryLoop(() => this.readEventStream(), STREAM_RECONNECT_DELAY_MS);
  private streamController?: AbortController;
  private latestPull = Promise.resolve();

  constructor(private readonly context: SyncContext) {}

  /** Sends the pending commands, then pulls. Resolves also when offline. */
  async synchronize(): Promise<void> {
    await this.commandLoop.requestRun();
    await this.latestPull;
  }

  /** Call it at the start, after a network change and on foregrounding: streams die silently in the background. */
  reconnect(): void {
    this.streamController?.abort();
    void this.streamLoop.requestRun();
    void this.synchronize();
  }

  stop(): void {
    for (const loop of [this.commandLoop, this.pullLoop, this.uploadLoop, this.streamLoop]) loop.stop();
    this.streamController?.abort();
  }

  private async sendCommands(): Promise<boolean> {
    try {
      const isComplete = await sendPendingCommands(this.context);
      this.latestPull = this.pullLoop.requestRun();
      // A record's text arrives before its photos.
      void this.uploadLoop.requestRun();
      return isComplete;
    } catch (error) {
      logUnexpectedError(error);
      return false;
    }
  }

  private async pullRecords(): Promise<boolean> {
    const { store } = this.context;
    try {
      await pullChanges(this.context);
      return true;
    } catch (error) {
      if (!store.getState().syncState) store.setState({ firstDownloadStep: 'failed' });
      logUnexpectedError(error);
      return false;
    }
  }

  private async readEventStream(): Promise<boolean> {
    this.streamController = new AbortController();
    let isFirstEvent = true;
    await this.context.api.readEvents((name) => {
      // The first event covers the changes between the last pull and the connection.
      if (isFirstEvent || name === 'invalidation') void this.synchronize();
      isFirstEvent = false;
    }, this.streamController.signal);
    return true;
  }
}
