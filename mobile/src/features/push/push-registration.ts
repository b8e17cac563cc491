import type { Profile, PushToken } from '@plant-safety/domain/accounts/account-schema';
import { HOUR_MS } from '@plant-safety/domain/time/instant';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../../api/api-client';
import type { PermissionStatus, PushService } from '../../services/app-services';
import { RetryLoop } from '../../sync/retry-loop';

export interface PushState {
  /** Null until the first read. */
  permission: PermissionStatus | null;
  token: PushToken | null;
  /** Pushes reach the closed app only in the status `registered`. */
  remoteStatus: 'connecting' | 'no_token' | 'no_provider' | 'registered';
}

/** Keeps the phone's current push token registered with one session. Nothing waits for the token request. */
export class PushRegistration {
  readonly store = createStore<PushState>(() => ({ permission: null, token: null, remoteStatus: 'connecting' }));
  private loop?: RetryLoop;

  constructor(
    private readonly push: PushService,
    private readonly api: ApiClient,
  ) {}

  /** Returns the function that stops it. */
  start(): () => void {
    const loop = new RetryLoop(() => this.registerToken(), HOUR_MS);
    this.loop = loop;
    const unsubscribe = this.push.subscribeToTokens((token) => {
      if (token.token !== this.store.getState().token?.token) this.setToken(token);
    });
    void this.refresh();
    return () => {
      loop.stop();
      unsubscribe();
    };
  }

  /** Reads the permission again and repeats the registration, which the server may have cleared. Never rejects. */
  async refresh(): Promise<void> {
    const permission = await this.push.getPermission().catch(() => this.store.getState().permission);
    this.store.setState({ permission });
    if (permission !== 'granted') return;
    this.push.getToken().then(
      (token) => this.setToken(token),
      () => {
        if (!this.store.getState().token) this.store.setState({ remoteStatus: 'no_token' });
      },
    );
  }

  async requestPermission(): Promise<void> {
    await this.push.requestPermission();
    await this.refresh();
  }

  private setToken(token: PushToken): void {
    if (token.token !== this.store.getState().token?.token) this.store.setState({ token, remoteStatus: 'connecting' });
    void this.loop?.requestRun();
  }

  private async registerToken(): Promise<boolean> {
    const { token } = this.store.getState();
    if (!token) return true;
    // Also without a provider, so that pushes begin as soon as the server has one.
    await this.api.requestJson({ method: 'PUT', path: '/me/push-token', body: token });
    const { pushProviders } = await this.api.requestJson<Profile>({ path: '/me' });
    this.store.setState({ remoteStatus: pushProviders.includes(token.provider) ? 'registered' : 'no_provider' });
    return true;
  }
}
