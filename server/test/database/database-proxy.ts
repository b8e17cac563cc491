import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback proxy to the test database. To its clients, an outage looks like a PostgreSQL restart. */
export class DatabaseProxy {
  url;
  refusedConnectionCount = 0;
  private isAvailable = true;
  private readonly sockets = new Set();
  private readonly server = createServer((socket) => this.forwardConnection(socket));

  constructor(private readonly databaseUrl) {}

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(this.databaseUrl);
    url.host = `127.0.0.1:${this.server.address().port}`;
    this.url = url.href;
  }

  beginOutage() {
    this.isAvailable = false;
    for (const socket of this.sockets) socket.destroy();
  }

  endOutage() {
    this.isAvailable = true;
  }

  stop() {
    this.beginOutage();
    return once(this.server.close(), 'close');
  }

  private forwardConnection(clientSocket) {
    if (!this.isAvailable) {
      this.refusedConnectionCount++;
      clientSocket.destroy();
      return;
    }
    const { hostname, port } = new URL(this.databaseUrl);
    const databaseSocket = connect(Number(port || 5432), hostname);
    for (const [source, destination] of [
      [clientSocket, databaseSocket],
      [databaseSocket, clientSocket],
    ]) {
      this.sockets.add(source);
      source.setNoDelay().pipe(destination);
      source.on('error', () => destination.destroy());
    }
  }
}
