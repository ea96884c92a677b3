export type StorageKey =
  | 'session.token'
  | 'session.refreshToken'
  | 'session.operator'
  | 'preferences.locale'
  | 'preferences.themeMode';

/** Any method can reject, for example after Android invalidates the keystore key. */
export interface SecureStorage {
  getItem(key: StorageKey): Promise<string | null>;
  setItem(key: StorageKey, value: string): Promise<void>;
  removeItem(key: StorageKey): Promise<void>;
}
