import type { Operator, SessionResponse } from '../domain/types';
import type { SecureStorage } from '../services/SecureStorage';

const SESSION_KEYS = ['session.token', 'session.refreshToken', 'session.operator'] as const;

/**
 * Holds the session in memory and mirrors it to secure storage. One object represents a session
 * from sign-in to sign-out, so callers compare by identity to detect that it has ended.
 */
export class SessionStore {
  private readonly storage: SecureStorage;
  private session: SessionResponse | null = null;
  private writeQueue: Promise<unknown> = Promise.resolve();

  constructor(storage: SecureStorage) {
    this.storage = storage;
  }

  getSession(): SessionResponse | null {
    return this.session;
  }

  async loadSession(): Promise<SessionResponse | null> {
    const [token, refreshToken, operatorJson] = await Promise.all(
      SESSION_KEYS.map((key) => this.storage.getItem(key)),
    );
    if (token && refreshToken && operatorJson) {
      this.session = { token, refreshToken, operator: JSON.parse(operatorJson) as Operator };
    }
    return this.session;
  }

  async replaceSession(session: SessionResponse | null): Promise<void> {
    this.session = session;
    await this.enqueueWrite();
  }

  updateSession(changes: Partial<SessionResponse>): void {
    if (this.session) {
      Object.assign(this.session, changes);
      void this.enqueueWrite();
    }
  }

  /**
   * Writes run in sequence, so that a slow token write cannot follow the deletion at sign-out.
   * After a failed write the in-memory session remains usable.
   */
  private enqueueWrite(): Promise<unknown> {
    this.writeQueue = this.writeQueue.then(() => this.writeSession()).catch(console.warn);
    return this.writeQueue;
  }

  private writeSession(): Promise<unknown> {
    if (!this.session) {
      return Promise.all(SESSION_KEYS.map((key) => this.storage.removeItem(key)));
    }
    // Separate keys keep each value under SecureStore's 2 KB limit.
    return Promise.all([
      this.storage.setItem('session.token', this.session.token),
      this.storage.setItem('session.refreshToken', this.session.refreshToken),
      this.storage.setItem('session.operator', JSON.stringify(this.session.operator)),
    ]);
  }
}
