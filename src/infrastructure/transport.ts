import type { AxiosInstance, AxiosResponse } from 'axios';

import { ApiError } from '../domain/errors';
import type { ErrorResponse } from '../domain/types';

const REQUEST_TIMEOUT_MS = 10_000;

type BodyGuard<Body> = (body: unknown) => body is Body;

export type ApiRequest<Body> = {
  method: 'GET' | 'POST' | 'PATCH';
  url: string;
  params?: Record<string, string>;
  data?: object;
  /** Distinguishes the API's response from another 2xx response, such as a captive portal's. */
  isExpectedBody: BodyGuard<Body>;
};

export function createBodyGuard<Body>(requiredField: keyof Body): BodyGuard<Body> {
  return (body): body is Body => typeof body === 'object' && body !== null && requiredField in body;
}

const isErrorResponse = createBodyGuard<ErrorResponse>('errorCode');

/** Aborts `operation` and rejects with `NETWORK` after `REQUEST_TIMEOUT_MS`. */
export function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ApiError('NETWORK', `No response within ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);

    operation(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

export async function sendRequest<Body>(
  axiosInstance: AxiosInstance,
  { isExpectedBody, ...config }: ApiRequest<Body>,
  { signal, token }: { signal: AbortSignal; token?: string },
): Promise<Body> {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const response = await axiosInstance
    .request<unknown>({ ...config, headers, signal, validateStatus: null })
    .catch(() => {
      // The axios error is not kept as the cause: it contains the token and the scanned code.
      throw new ApiError('NETWORK', `No response to ${config.method} ${config.url}`);
    });
  return parseResponse(response, isExpectedBody);
}

function parseResponse<Body>(
  { status, data }: AxiosResponse<unknown>,
  isExpectedBody: BodyGuard<Body>,
): Body {
  if (status >= 500) {
    throw new ApiError('SERVICE_UNAVAILABLE', `Server responded with status ${status}`);
  }
  if (status >= 400 && isErrorResponse(data)) {
    throw new ApiError(data.errorCode, data.message);
  }
  if (status < 300 && isExpectedBody(data)) {
    return data;
  }
  throw new ApiError('NETWORK', `Response with status ${status} has an unexpected body`);
}
