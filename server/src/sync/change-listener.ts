import { EventEmitter } from 'node:events';
import { Client } from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_OPTIONS } from '../database/connection';

/** `plantId` is null after a reconnection, when any plant may have changed. */
type ChangeHandler = (plantId: string | null) => void;

const RECONNECT_DELAY_MS = 1000;

/** Receives the NOTIFY of every committed change, from all server processes, on a dedicated connection. */
export class ChangeListener {
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private client?: Client;
  private reconnectTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  async start(): Promise<void> {
    const client = new Client({ connectionString: this.databaseUrl, ...CONNECTION_OPTIONS });
    this.client = client;
    client.on('error', (error) => this.logger.warn(`change listener disconnected: ${error.message}`));
    client.once('end', () => this.scheduleReconnection());
    await client.connect();
    client.on('notification', ({ payload }) => this.emitter.emit('change', payload));
    await client.query('listen changes');
    this.emitter.emit('change', null);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  subscribe(handler: ChangeHandler): () => void {
    this.emitter.on('change', handler);
    return () => this.emitter.off('change', handler);
  }

  countSubscribers(): number {
    return this.emitter.listenerCount('change');
  }

  private scheduleReconnection(): void {
    clearTimeout(this.reconnectTimer);
    if (this.isStopped) return;
    this.reconnectTimer = setTimeout(() => this.start().catch(() => this.scheduleReconnection()), RECONNECT_DELAY_MS);
  }
}
