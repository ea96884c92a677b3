import type { SessionEndReason } from '../domain/errors';
import type { Credentials, Locale, Operator } from '../domain/types';

export type SessionEndListener = (reason: SessionEndReason) => void;

export interface SessionService {
  /** Returns the operator of the stored session, or null. Makes no request. */
  loadSession(): Promise<Operator | null>;
  signIn(credentials: Credentials): Promise<Operator>;
  /** Ends the local session, and does not wait for the server's response. */
  signOut(): Promise<void>;
  fetchOperator(): Promise<Operator>;
  saveLocale(locale: Locale): Promise<Operator>;
  /** `listener` is called when the server refuses the session, in a request of any service. */
  setSessionEndListener(listener: SessionEndListener): void;
}
