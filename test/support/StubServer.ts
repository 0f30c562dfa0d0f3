import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, {
  type NextFunction,
  type Request,
  type Response,
} from 'express';
import {
  createFakeApi,
  sendApiError,
} from '../../dev/fakeServer/createFakeApi';
import { FakeApiError } from '../../dev/fakeServer/FakeApiError';
import { FakeStore } from '../../dev/fakeServer/FakeStore';
import { FakeAuth } from '../fakes/FakeAuth';

export interface StubRequest {
  query: Request['query'];
  body: Request['body'];
  token: string | undefined;
}

/** A response body, a StubError, LOST_RESPONSE, or a function of the request that returns or resolves to one. */
export type StubResponse =
  ((request: StubRequest) => unknown) | object | symbol | null;

/** Closes the connection without answering. */
export const LOST_RESPONSE = Symbol('lost response');

export class StubError extends FakeApiError {}

/** The fake server, with recorded requests and per-route overrides. Routes look like `GET /tables`. */
export class StubServer {
  url = '';
  store: FakeStore;
  auth: FakeAuth;
  private server: Server | undefined;
  private readonly responses = new Map<string, StubResponse>();
  private readonly requests = new Map<string, StubRequest[]>();

  async start() {
    this.store = new FakeStore();
    this.auth = new FakeAuth();
    const app = express()
      .use(express.json({ limit: '10mb' }))
      .use((request, response, next) =>
        this.answerRequest(request, response, next),
      )
      .use(createFakeApi(this.store, this.auth))
      .use(sendApiError);
    this.server = app.listen(0, '127.0.0.1');
    await once(this.server, 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  /** Also forgets the responses and the recorded requests. */
  stop() {
    this.server?.close();
    this.server?.closeAllConnections();
    this.responses.clear();
    this.requests.clear();
  }

  setResponse(route: string, response: StubResponse) {
    this.responses.set(route, response);
  }

  /** Has no effect if `route` already has a response. */
  setDefaultResponse(route: string, response: StubResponse) {
    if (!this.responses.has(route)) {
      this.setResponse(route, response);
    }
  }

  getRequests(route: string): StubRequest[] {
    return this.requests.get(route) ?? [];
  }

  private async answerRequest(
    request: Request,
    response: Response,
    next: NextFunction,
  ) {
    const route = `${request.method} ${request.path}`;
    const stubRequest = {
      query: { ...request.query },
      body: request.body,
      token: request.headers.authorization?.replace('Bearer ', ''),
    };
    this.requests.set(route, [...this.getRequests(route), stubRequest]);

    if (!this.responses.has(route)) {
      next();
      return;
    }
    const configured = this.responses.get(route);
    const result =
      typeof configured === 'function'
        ? await configured(stubRequest)
        : configured;

    if (result === LOST_RESPONSE) {
      request.socket.destroy();
    } else if (result instanceof StubError) {
      next(result);
    } else if (result) {
      response.json(result);
    } else {
      response.status(204).end();
    }
  }
}

/** Returns a server that starts empty, on a new port, for each test of the calling file. */
export function setUpStubServer(): StubServer {
  const server = new StubServer();
  beforeEach(() => server.start());
  afterEach(() => server.stop());
  return server;
}
