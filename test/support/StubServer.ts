import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type Request, type Response } from 'express';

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

export class StubError {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly message = code,
    readonly details: object = {},
  ) {}
}

/** An HTTP server that returns configured responses and records requests. Routes look like `GET /tables`. */
export class StubServer {
  url = '';
  private server: Server | undefined;
  private readonly responses = new Map<string, StubResponse>();
  private readonly requests = new Map<string, StubRequest[]>();

  async start() {
    const app = express()
      .use(express.json({ limit: '10mb' }))
      .use((request, response) => this.answerRequest(request, response));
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

  private async answerRequest(request: Request, response: Response) {
    const route = `${request.method} ${request.path}`;
    const stubRequest = {
      query: { ...request.query },
      body: request.body,
      token: request.headers.authorization?.replace('Bearer ', ''),
    };
    this.requests.set(route, [...this.getRequests(route), stubRequest]);

    const configured = this.responses.has(route)
      ? this.responses.get(route)
      : new StubError(501, 'no_stub', `No response is set for ${route}.`);
    const result =
      typeof configured === 'function'
        ? await configured(stubRequest)
        : configured;

    if (result === LOST_RESPONSE) {
      request.socket.destroy();
    } else if (result instanceof StubError) {
      const { status, ...body } = result;
      response.status(status).json(body);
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
