import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '../../src/domain/types';
import { createServices } from '../../src/infrastructure/createServices';
import type { SecureStorage } from '../../src/services/SecureStorage';
import type { Services } from '../../src/services/Services';
import { createMemoryStorage } from '../memoryStorage';
import { FakeBackend } from './FakeBackend';
import {
  createErrorResponse,
  getRoute,
  handleRequest,
  type FakeResponse,
  type Route,
} from './routes';

/** Replaces the handling of one request. Calling `commit` runs the request on the backend. */
type Fault = (commit: () => FakeResponse) => FakeResponse | Promise<FakeResponse>;

function throwNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/**
 * An in-memory staff API with fault injection. It is an axios adapter, so the app's timeout,
 * token refresh and error mapping run as they do against the server.
 */
export class FakeApi {
  readonly backend = new FakeBackend();
  /** Delays every request. A value above 10,000 causes a timeout followed by a commit. */
  latencyMs = 0;
  isReachable = true;

  private readonly faults = new Map<Route, Fault[]>();
  private readonly requestCounts = new Map<Route, number>();

  createServices(storage: SecureStorage = createMemoryStorage()): Services {
    return createServices(storage, { adapter: (request) => this.sendRequest(request) });
  }

  countRequests(route: Route): number {
    return this.requestCounts.get(route) ?? 0;
  }

  /** The request does not reach the backend. */
  failNextRequest(route: Route): void {
    this.addFault(route, throwNetworkError);
  }

  refuseNextRequest(route: Route, errorCode: ErrorCode): void {
    this.addFault(route, () => createErrorResponse(errorCode));
  }

  /** The backend commits the request, and the response is lost. */
  dropNextResponse(route: Route): void {
    this.addFault(route, (commit) => {
      commit();
      return throwNetworkError();
    });
  }

  /** The backend commits the request, and the app receives `response`, as from a proxy. */
  replaceNextResponse(route: Route, response: FakeResponse): void {
    this.addFault(route, (commit) => {
      commit();
      return response;
    });
  }

  /** The backend commits the request. The response arrives when the returned function is called. */
  delayNextResponse(route: Route): () => void {
    let releaseResponse: () => void;
    const release = new Promise<void>((resolve) => {
      releaseResponse = resolve;
    });
    this.addFault(route, (commit) => {
      const response = commit();
      return release.then(() => response);
    });
    return () => releaseResponse();
  }

  private addFault(route: Route, fault: Fault): void {
    this.faults.set(route, [...(this.faults.get(route) ?? []), fault]);
  }

  private async sendRequest(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const route = getRoute(request);
    this.requestCounts.set(route, this.countRequests(route) + 1);
    if (this.latencyMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    }
    if (!this.isReachable) {
      throwNetworkError();
    }

    // The JSON round trip keeps the backend's objects out of the store, which freezes its state.
    const commit = (): FakeResponse =>
      JSON.parse(JSON.stringify(handleRequest(this.backend, request)));
    const fault = this.faults.get(route)?.shift();
    const response = await (fault ? fault(commit) : commit());
    return { ...response, statusText: '', headers: {}, config: request };
  }
}
