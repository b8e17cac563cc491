import {
  HEARTBEAT_INTERVAL_MS,
  IDEMPOTENCY_KEY_HEADER,
  SERVER_TIME_HEADER,
} from '@plant-safety/domain/sync/sync-protocol';
import type { Instant } from '@plant-safety/domain/time/instant';
import { createParser } from 'eventsource-parser';
import type { FetchFunction, FetchResponse } from '../services/app-services';
import { ApiError, NetworkError } from './api-errors';

export type WriteMethod = 'POST' | 'PUT' | 'PATCH';
export type QueryParameters = Record<string, string | number | boolean | null | undefined>;

export interface ApiRequest {
  method?: 'GET' | WriteMethod;
  path: string;
  query?: QueryParameters;
  body?: object;
  /** Sent as the multipart field `file`, instead of `body`. */
  file?: Blob;
  idempotencyKey?: string;
  timeoutMs?: number;
}

export interface ApiClient {
  requestJson<Result>(request: ApiRequest): Promise<Result>;
  requestBytes(request: ApiRequest): Promise<Uint8Array<ArrayBuffer>>;
  /** Reads `GET /events` until the stream ends, misses its heartbeats or is aborted. */
  readEvents(onEvent: (name: string) => void, signal: AbortSignal): Promise<void>;
  getImageSource(path: string): { uri: string; headers: Record<string, string> };
}

interface RequestObserver {
  onResponse(serverTime: Instant, status: number): void;
}

export interface ApiClientOptions {
  fetch: FetchFunction;
  serverUrl: string;
  token?: string;
  /** Aborts the running requests and fails all later ones. */
  closeSignal?: AbortSignal;
  /** Called at the start of each request. */
  observeRequest?(): RequestObserver;
  onNetworkError?(): void;
}

const REQUEST_TIMEOUT_MS = 15_000;
export const TRANSFER_TIMEOUT_MS = 180_000;
const HEARTBEAT_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

function formatQuery(query: QueryParameters = {}): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined && value !== null && value !== '') parameters.set(name, String(value));
  }
  const text = parameters.toString();
  return text && `?${text}`;
}

function encodeBody({ body, file }: ApiRequest): string | FormData | undefined {
  if (!file) return body && JSON.stringify(body);
  const formData = new FormData();
  formData.append('file', file);
  return formData;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { fetch, serverUrl, token, closeSignal, observeRequest, onNetworkError } = options;
  const authorizationHeaders: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};

  async function fetchResponse(request: ApiRequest, signal: AbortSignal): Promise<FetchResponse> {
    if (closeSignal?.aborted) throw new Error('closeSignal is aborted');
    const { method = 'GET', path, query, idempotencyKey } = request;
    const headers = { ...authorizationHeaders };
    if (request.body) headers['content-type'] = 'application/json';
    if (idempotencyKey) headers[IDEMPOTENCY_KEY_HEADER] = idempotencyKey;
    const observer = observeRequest?.();
    const response = await fetch(serverUrl + path + formatQuery(query), {
      method,
      headers,
      body: encodeBody(request),
      signal,
    });

    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (!serverTime) throw new Error(`status ${response.status} without ${SERVER_TIME_HEADER} header`);
    // A file can come from the HTTP cache, with the server time of its first download.
    const isCacheable = response.headers.get('cache-control')?.includes('immutable');
    if (!isCacheable && !closeSignal?.aborted) observer?.onResponse(serverTime, response.status);
    if (!response.ok) {
      const { code, message, details } = JSON.parse(await response.text());
      throw new ApiError(response.status, code, message, details);
    }
    if (idempotencyKey && response.headers.get(IDEMPOTENCY_KEY_HEADER) !== idempotencyKey) {
      throw new Error(`response does not echo Idempotency-Key ${idempotencyKey}`);
    }
    return response;
  }

  // expo/fetch has no timeout of its own.
  async function sendRequest<Result>(
    request: ApiRequest,
    readBody: (response: FetchResponse) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const defaultTimeoutMs = request.file ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, request.timeoutMs ?? defaultTimeoutMs);
    closeSignal?.addEventListener('abort', abortRequest);
    try {
      return await readBody(await fetchResponse(request, controller.signal));
    } catch (error) {
      if (error instanceof ApiError) throw error;
      onNetworkError?.();
      throw new NetworkError(`request to ${request.path} failed: ${String(error)}`);
    } finally {
      clearTimeout(timer);
      closeSignal?.removeEventListener('abort', abortRequest);
    }
  }

  async function readEvents(onEvent: (name: string) => void, signal: AbortSignal): Promise<void> {
    const controller = new AbortController();
    const abortStream = (): void => controller.abort();
    signal.addEventListener('abort', abortStream);
    let heartbeatTimer = setTimeout(abortStream, HEARTBEAT_TIMEOUT_MS);
    try {
      const { body } = await fetchResponse({ path: '/events' }, controller.signal);
      if (!body) return;
      const reader = body.getReader();
      const decoder = new TextDecoder();
      const parser = createParser({ onEvent: ({ event = 'message' }) => onEvent(event) });
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        clearTimeout(heartbeatTimer);
        heartbeatTimer = setTimeout(abortStream, HEARTBEAT_TIMEOUT_MS);
        parser.feed(decoder.decode(chunk.value, { stream: true }));
      }
    } finally {
      clearTimeout(heartbeatTimer);
      signal.removeEventListener('abort', abortStream);
    }
  }

  return {
    requestJson: (request) => sendRequest(request, async (response) => JSON.parse(await response.text())),
    requestBytes: (request) =>
      sendRequest(
        { timeoutMs: TRANSFER_TIMEOUT_MS, ...request },
        async (response) => new Uint8Array(await response.arrayBuffer()),
      ),
    readEvents,
    getImageSource: (path) => ({ uri: serverUrl + path, headers: authorizationHeaders }),
  };
}
