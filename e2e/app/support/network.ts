import type { Page, Route } from '@playwright/test';

import type { ErrorCode, ErrorResponse } from '../../../src/domain/types';
import { API_URL } from '../../support/settings';

type RouteHandler = (route: Route) => Promise<void> | void;

/** Passes every request for the API's `path` to `handler`. */
export async function interceptRequests(
  page: Page,
  path: string,
  handler: RouteHandler,
  options?: { times: number },
): Promise<void> {
  await page.route((url) => url.origin === API_URL && url.pathname === path, handler, options);
}

/** The request does not reach the server. */
export const abortRequest: RouteHandler = (route) => route.abort();

/** The request gets no response until the app's timeout. */
export const ignoreRequest: RouteHandler = () => undefined;

/** The server commits the request, and its response is lost. */
export const dropResponse: RouteHandler = async (route) => {
  await route.fetch();
  await route.abort();
};

export function refuseRequest(status: number, errorCode: ErrorCode): RouteHandler {
  const json: ErrorResponse = { errorCode, message: `Request refused with ${errorCode}` };
  return (route) => route.fulfill({ status, json });
}

export function editResponse<Body>(editBody: (body: Body) => Body): RouteHandler {
  return async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editBody(await response.json()) });
  };
}

/** Returns an array that receives the method and path of each later API request. */
export function recordApiRequests(page: Page): string[] {
  const requests: string[] = [];
  page.on('request', (request) => {
    const { origin, pathname } = new URL(request.url());
    if (origin === API_URL) {
      requests.push(`${request.method()} ${pathname}`);
    }
  });
  return requests;
}
