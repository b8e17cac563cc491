import { ApiError, NetworkError } from '../api/api-errors';
import { pullChanges } from './change-puller';
import { sendPendingCommands, sendPendingUploads } from './command-sender';
import { RetryLoop } from './retry-loop';
import type { SyncContext } from './sync-context';

const POLL_INTERVAL_MS = 30_000;
const STREAM_RECONNECT_DELAY_MS = 1000;

/** Three independent loops, so that a photo or a dead stream never delays a command. */
export class SyncEngine {
  private readonly commandLoop = new RetryLoop(() => this.sendAndPull(), POLL_INTERVAL_MS);
  private readonly uploadLoop = new RetryLoop(() => sendPendingUploads(this.context), POLL_INTERVAL_MS);
  private readonly streamLoop = new RetryLoop(() => this.readEventStream(), STREAM_RECONNECT_DELAY_MS);
  private streamController?: AbortController;

  constructor(private readonly context: SyncContext) {}

  /** Sends the pending commands, then pulls. Resolves also when offline. */
  synchronize(): Promise<void> {
    const commandRun = this.commandLoop.requestRun();
    // A record's text arrives before its photos.
    void commandRun.then(() => this.uploadLoop.requestRun());
    return commandRun;
  }

  /** Call it at the start, after a network change and on foregrounding: streams die silently in the background. */
  reconnect(): void {
    this.streamController?.abort();
    void this.streamLoop.requestRun();
    void this.synchronize();
  }

  stop(): void {
    for (const loop of [this.commandLoop, this.uploadLoop, this.streamLoop]) loop.stop();
    this.streamController?.abort();
  }

  private async sendAndPull(): Promise<boolean> {
    const { store } = this.context;
    try {
      const isComplete = await sendPendingCommands(this.context);
      await pullChanges(this.context);
      return isComplete;
    } catch (error) {
      if (!store.getState().syncState) store.setState({ firstDownloadStep: 'failed' });
      if (!(error instanceof ApiError || error instanceof NetworkError)) console.warn(error);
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
