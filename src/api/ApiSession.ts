import type {Services} from '../services/Services';
import {createBearerHeaders, sendRequest, waitUnlessCancelled, type Operation} from './http';
import {hasErrorCode, RequestError} from './RequestError';
import type {TokenPair} from './types';

type ApiSessionOptions = {
  services: Pick<Services, 'keychain' | 'network'>;
  userId: string;
  /** Called for each request, because the user can change the region at any time. */
  getBaseUrl: () => string;
  /** Called when only a new sign-in can authorize further requests. */
  onExpired: () => void;
};

/** Sends one user's requests and keeps that user's tokens in the keychain. */
export class ApiSession {
  private readonly options: ApiSessionOptions;
  private readonly keychainKey: string;
  private readonly closeController = new AbortController();
  private tokens: TokenPair | null = null;
  private pendingRefresh: Promise<TokenPair> | null = null;

  constructor(options: ApiSessionOptions) {
    this.options = options;
    this.keychainKey = `tokens.${options.userId}`;
  }

  getBaseUrl(): string {
    return this.options.getBaseUrl();
  }

  async saveTokens({accessToken, refreshToken}: TokenPair): Promise<void> {
    this.tokens = {accessToken, refreshToken};
    await this.options.services.keychain.setSecret(this.keychainKey, JSON.stringify(this.tokens));
  }

  /** Returns the response body, or rejects with `RequestError`. */
  sendRequest<Data>(
    operation: Operation<Data>,
    signal?: AbortSignal,
    timeoutMs?: number,
  ): Promise<Data> {
    return this.runAuthorized(
      accessToken => this.sendWithToken(accessToken, operation, signal, timeoutMs),
      signal,
    );
  }

  /** Runs `send`. If it fails as `unauthorized`, refreshes the token and runs it once more. */
  async runAuthorized<Result>(
    send: (accessToken: string) => Promise<Result>,
    signal: AbortSignal | undefined,
  ): Promise<Result> {
    const sentTokens = await this.getTokens();
    try {
      return await send(sentTokens.accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
      const isReplaced = this.tokens !== sentTokens;
      const currentTokens = isReplaced ? this.getTokens() : this.refreshTokens();
      // Other requests share the refresh, so signal ends only this caller's wait.
      const {accessToken} = await waitUnlessCancelled(currentTokens, signal);
      return send(accessToken);
    }
  }

  /** Concurrent callers share one request. */
  refreshTokens(): Promise<TokenPair> {
    this.pendingRefresh ??= this.requestTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Cancels a refresh in progress and prevents further ones. */
  close(): void {
    this.closeController.abort();
  }

  /** Removes the tokens from the device, and revokes them if the server is reachable. */
  async revokeTokens(): Promise<void> {
    const tokens = await this.loadTokens();
    this.tokens = null;
    await this.options.services.keychain.removeSecret(this.keychainKey);
    if (tokens !== null) {
      // Not awaited: sign-out must work offline, and no copy of the tokens remains.
      this.sendWithToken(tokens.refreshToken, client => client.POST('/auth/logout')).catch(
        () => {},
      );
    }
  }

  private async loadTokens(): Promise<TokenPair | null> {
    if (this.tokens === null) {
      const secret = await this.options.services.keychain.getSecret(this.keychainKey);
      this.tokens ??= secret === null ? null : JSON.parse(secret);
    }
    return this.tokens;
  }

  private async getTokens(): Promise<TokenPair> {
    const tokens = await this.loadTokens();
    if (tokens === null) {
      // A backup restored on another device has the database but no keychain entry.
      this.options.onExpired();
      throw new RequestError('unauthorized');
    }
    return tokens;
  }

  private async requestTokens(): Promise<TokenPair> {
    const sentTokens = await this.getTokens();
    try {
      const tokens = await this.sendWithToken(
        sentTokens.refreshToken,
        client => client.POST('/auth/refresh'),
        this.closeController.signal,
      );
      if (!tokens.accessToken) {
        throw new RequestError('invalid_response');
      }
      await this.saveTokens(tokens);
      return tokens;
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized') && this.tokens === sentTokens) {
        this.options.onExpired();
      }
      throw error;
    }
  }

  private sendWithToken<Data>(
    token: string,
    operation: Operation<Data>,
    signal?: AbortSignal,
    timeoutMs?: number,
  ): Promise<Data> {
    const {network} = this.options.services;
    const headers = createBearerHeaders(token);
    return sendRequest(
      {network, baseUrl: this.getBaseUrl(), headers, signal, timeoutMs},
      operation,
    );
  }
}
