import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { md, pki } from 'node-forge';

export const MAX_PAYLOAD_BYTE_COUNT = 4096;
/** One, three, four and (escaped in JSON) six bytes per character. */
export const PAYLOAD_CHARACTERS = ['a', '氯', '𠮷', '\u0001'];

const PEM_ENCODINGS = {
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
};

export const rsaKeys = generateKeyPairSync('rsa', { modulusLength: 2048, ...PEM_ENCODINGS });
export const ecKeys = generateKeyPairSync('ec', { namedCurve: 'P-256', ...PEM_ENCODINGS });

/** A self-signed certificate of `rsaKeys` for localhost. */
export function createCertificate() {
  const certificate = pki.createCertificate();
  const name = [{ name: 'commonName', value: 'localhost' }];
  certificate.publicKey = pki.publicKeyFromPem(rsaKeys.publicKey);
  certificate.validity = { notBefore: new Date('2020-01-01'), notAfter: new Date('2120-01-01') };
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 2, value: 'localhost' }] }]);
  certificate.sign(pki.privateKeyFromPem(rsaKeys.privateKey), md.sha256.create());
  return pki.certificateToPem(certificate);
}

/** Returns the fields of the header and the claims. Throws for an invalid signature. */
export function verifyJwt(jwt, publicKey) {
  const [header, claims, signature] = jwt.split('.');
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
  if (!verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url'))) {
    throw new Error('JWT signature does not match publicKey');
  }
  const decodeSegment = (segment) => JSON.parse(Buffer.from(segment, 'base64url').toString());
  return { ...decodeSegment(header), ...decodeSegment(claims) };
}

/** Records the requests of an HTTP or HTTP/2 server on the loopback interface. */
export class LoopbackProvider {
  readonly requests = [];
  /** The next responses: `{ status, body }`, `'timeout'` or `'reset'`. When it is empty, the status is 200. */
  readonly nextResponses = [];
  port;
  private readonly sockets = [];

  constructor(
    private readonly server,
    private readonly successBody = undefined,
  ) {}

  async start() {
    this.server.on('connection', (socket) => this.sockets.push(socket));
    this.server.on('request', (request, response) => this.handleRequest(request, response));
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.port = this.server.address().port;
    return this;
  }

  async stop() {
    this.resetConnections();
    await new Promise((resolve) => this.server.close(resolve));
  }

  private resetConnections() {
    for (const socket of this.sockets) socket.destroy();
  }

  private async handleRequest(request, response) {
    this.requests.push({ path: request.url, headers: request.headers, body: await readText(request) });
    const next = this.nextResponses.shift() ?? { status: 200, body: this.successBody };
    if (next === 'timeout') return;
    if (next === 'reset') return this.resetConnections();
    response.writeHead(next.status, { 'content-type': 'application/json' }).end(JSON.stringify(next.body));
  }
}
