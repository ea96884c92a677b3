import type { Credentials } from '../src/domain/types';

// The fake API and the dev server's seed data accept the same logins.
const password = 'tikra-dev-password';

export const ACTIVE_OPERATOR: Credentials = { login: 'ruta@example.com', password };
export const DISABLED_OPERATOR: Credentials = { login: 'disabled@example.com', password };
