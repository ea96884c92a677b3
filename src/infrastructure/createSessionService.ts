import type { LocaleRequest, Operator, RefreshRequest } from '../domain/types';
import type { SessionService } from '../services/SessionService';
import { isSessionResponse, type HttpClient } from './HttpClient';
import type { SessionStore } from './SessionStore';
import { createBodyGuard } from './transport';

export function createSessionService(client: HttpClient, store: SessionStore): SessionService {
  async function requestOperator(method: 'GET' | 'PATCH', data?: LocaleRequest): Promise<Operator> {
    const operator = await client.sendAuthenticated({
      method,
      url: '/me',
      data,
      isExpectedBody: createBodyGuard<Operator>('site'),
    });
    store.updateSession({ operator });
    return operator;
  }

  function revokeSession(data: RefreshRequest): Promise<unknown> {
    return client.sendAnonymous({
      method: 'POST',
      url: '/auth/sign-out',
      data,
      isExpectedBody: (body): body is '' => !body,
    });
  }

  return {
    async loadSession() {
      const session = await store.loadSession();
      return session?.operator ?? null;
    },

    async signIn(credentials) {
      const session = await client.sendAnonymous({
        method: 'POST',
        url: '/auth/sign-in',
        data: credentials,
        isExpectedBody: isSessionResponse,
      });
      await store.replaceSession(session);
      return session.operator;
    },

    async signOut() {
      const session = store.getSession();
      if (session) {
        revokeSession({ refreshToken: session.refreshToken }).catch(console.warn);
      }
      await store.replaceSession(null);
    },

    fetchOperator: () => requestOperator('GET'),
    saveLocale: (locale) => requestOperator('PATCH', { locale }),
    setSessionEndListener: (listener) => client.setSessionEndListener(listener),
  };
}
