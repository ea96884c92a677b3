import type { InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode, ErrorResponse } from '../../src/domain/types';
import { FakeBackendError, type FakeBackend } from './FakeBackend';

export type FakeResponse = { status: number; data: unknown };

const ERROR_STATUSES: Record<ErrorCode, number> = {
  WRONG_CREDENTIALS: 401,
  INVALID_TOKEN: 401,
  ACCOUNT_DISABLED: 403,
  NOT_AUTHORISED: 403,
  NOT_FOUND: 404,
  METHOD_NOT_ALLOWED: 405,
  CONFLICT: 409,
  PAYLOAD_TOO_LARGE: 413,
  VALIDATION_ERROR: 422,
  TOO_MANY_ATTEMPTS: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
};

const STATIC_ROUTES = [
  'POST /auth/sign-in',
  'POST /auth/refresh',
  'POST /auth/sign-out',
  'GET /me',
  'PATCH /me',
  'GET /lookup',
  'POST /redemptions',
  'GET /redemptions/today',
] as const;

export type Route = (typeof STATIC_ROUTES)[number] | 'GET /redemptions/{id}';

export function getRoute({ method = '', url }: InternalAxiosRequestConfig): Route {
  const requestLine = `${method.toUpperCase()} ${url}`;
  return STATIC_ROUTES.find((route) => route === requestLine) ?? 'GET /redemptions/{id}';
}

export function createErrorResponse(errorCode: ErrorCode): FakeResponse {
  const data: ErrorResponse = { errorCode, message: `Request refused with ${errorCode}` };
  return { status: ERROR_STATUSES[errorCode], data };
}

export function handleRequest(
  backend: FakeBackend,
  request: InternalAxiosRequestConfig,
): FakeResponse {
  try {
    const data = callBackend(backend, request);
    return { status: data === '' ? 204 : 200, data };
  } catch (error) {
    if (error instanceof FakeBackendError) {
      return createErrorResponse(error.errorCode);
    }
    throw error;
  }
}

function callBackend(backend: FakeBackend, request: InternalAxiosRequestConfig): unknown {
  const { url = '', data = '{}', params, headers } = request;
  const body = JSON.parse(data);
  if (!url.startsWith('/auth/')) {
    backend.verifyToken(String(headers.Authorization).replace('Bearer ', ''));
  }

  switch (getRoute(request)) {
    case 'POST /auth/sign-in':
      return backend.signIn(body);
    case 'POST /auth/refresh':
      return backend.refreshSession(body.refreshToken);
    case 'POST /auth/sign-out':
      backend.refreshTokens.delete(body.refreshToken);
      return '';
    case 'GET /me':
      return backend.operator;
    case 'PATCH /me':
      return Object.assign(backend.operator, body);
    case 'GET /lookup':
      return backend.lookUpCode(params.code);
    case 'POST /redemptions':
      return backend.redeemEntitlement(body);
    case 'GET /redemptions/today':
      return backend.redemptions;
    case 'GET /redemptions/{id}':
      return backend.getRedemption(url.replace('/redemptions/', ''));
  }
}
