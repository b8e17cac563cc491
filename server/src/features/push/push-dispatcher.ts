import { BATCH_SIZE, deliverBatch, type DeliveryContext } from './push-delivery';

/** Sends due pushes, one run at a time. The requests that arrive during a run share the next run. */
export class PushDispatcher {
  private lastRun = Promise.resolve();
  private isRunQueued = false;
  private isStopped = false;

  constructor(private readonly context: DeliveryContext) {}

  /** Resolves after an attempt to send each push that is due now. Never rejects. */
  dispatchPushes(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => this.deliverBatches());
    }
    return this.lastRun;
  }

  /** Finishes the current batch and closes the senders' connections. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.lastRun;
    await Promise.all(Object.values(this.context.pushSenders).map((sender) => sender.close()));
  }

  private async deliverBatches(): Promise<void> {
    this.isRunQueued = false;
    try {
      let hasMore = true;
      while (hasMore && !this.isStopped) hasMore = (await deliverBatch(this.context)) === BATCH_SIZE;
    } catch (error) {
      this.context.logger.error(`push dispatch failed: ${String(error)}`);
    }
  }
}
