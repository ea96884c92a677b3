import type { AxiosInstance } from 'axios';

import { ApiError, getErrorCode, isSessionEndReason } from '../domain/errors';
import type { RefreshRequest, SessionResponse } from '../domain/types';
import type { SessionEndListener } from '../services/SessionService';
import type { SessionStore } from './SessionStore';
import { createBodyGuard, runWithTimeout, sendRequest, type ApiRequest } from './transport';

export const isSessionResponse = createBodyGuard<SessionResponse>('refreshToken');

export class HttpClient {
  private readonly axiosInstance: AxiosInstance;
  private readonly sessionStore: SessionStore;
  private readonly activeRefreshes = new Map<SessionResponse, Promise<void>>();
  private sessionEndListener: SessionEndListener | null = null;

  constructor(axiosInstance: AxiosInstance, sessionStore: SessionStore) {
    this.axiosInstance = axiosInstance;
    this.sessionStore = sessionStore;
  }

  setSessionEndListener(listener: SessionEndListener): void {
    this.sessionEndListener = listener;
  }

  sendAnonymous<Body>(request: ApiRequest<Body>): Promise<Body> {
    return runWithTimeout((signal) => sendRequest(this.axiosInstance, request, { signal }));
  }

  /**
   * Sends `request` with the bearer token. One timeout covers the request, a token refresh and
   * the retry. Clears the session if the server refuses it.
   */
  async sendAuthenticated<Body>(request: ApiRequest<Body>): Promise<Body> {
    const session = this.sessionStore.getSession();
    this.assertCurrentSession(session);

    try {
      const body = await runWithTimeout((signal) => this.sendWithRefresh(request, session, signal));
      this.assertCurrentSession(session);
      return body;
    } catch (error) {
      // An error from an earlier session must not sign out the next operator.
      this.assertCurrentSession(session);
      const errorCode = getErrorCode(error);
      if (isSessionEndReason(errorCode)) {
        this.sessionEndListener?.(errorCode);
        await this.sessionStore.replaceSession(null);
      }
      throw error;
    }
  }

  private assertCurrentSession(session: SessionResponse | null): asserts session {
    if (!session || session !== this.sessionStore.getSession()) {
      throw new ApiError('CANCELLED', 'The session of this request has ended');
    }
  }

  private async sendWithRefresh<Body>(
    request: ApiRequest<Body>,
    session: SessionResponse,
    signal: AbortSignal,
  ): Promise<Body> {
    const initialToken = session.token;
    try {
      return await sendRequest(this.axiosInstance, request, { signal, token: initialToken });
    } catch (error) {
      if (getErrorCode(error) !== 'INVALID_TOKEN') {
        throw error;
      }
    }

    // A concurrent request may have replaced the token already.
    if (session.token === initialToken) {
      await this.getSharedRefresh(session);
    }
    this.assertCurrentSession(session);
    return sendRequest(this.axiosInstance, request, { signal, token: session.token });
  }

  private getSharedRefresh(session: SessionResponse): Promise<void> {
    const refresh =
      this.activeRefreshes.get(session) ??
      this.refreshSession(session).finally(() => this.activeRefreshes.delete(session));
    this.activeRefreshes.set(session, refresh);
    return refresh;
  }

  private async refreshSession(session: SessionResponse): Promise<void> {
    const refreshedSession = await this.sendAnonymous({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken: session.refreshToken } satisfies RefreshRequest,
      isExpectedBody: isSessionResponse,
    });
    this.assertCurrentSession(session);
    this.sessionStore.updateSession(refreshedSession);
  }
}
