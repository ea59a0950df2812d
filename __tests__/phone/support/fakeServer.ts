import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { Answer, Endpoint } from '@/core/api/endpoint';
import { Refusal } from '@/core/refusal';

type FakeRequest = { body: any; path: string; query: URLSearchParams }; // eslint-disable-line @typescript-eslint/no-explicit-any
type Responder = (request: FakeRequest) => unknown;

const responders = new Map<Endpoint, Responder>();

/** Stands in for the network below axios, so that the app's own client is what runs. */
export const fakeServer = {
  isReachable: true,
  clockAheadMs: 0,
  requests: [] as (FakeRequest & { endpoint: Endpoint })[],
  /** A responder may throw a `Refusal`. An endpoint with none behaves as unreachable. */
  on<E extends Endpoint>(
    endpoint: E,
    respond: (request: FakeRequest) => Answer<E> | Promise<Answer<E>>,
  ) {
    responders.set(endpoint, respond);
  },
  reset() {
    responders.clear();
    fakeServer.requests.length = 0;
    fakeServer.isReachable = true;
    fakeServer.clockAheadMs = 0;
  },
};

axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
  const { pathname: path, searchParams: query } = new URL(config.url ?? '');
  const matching = [...responders].filter(
    ([endpoint]) =>
      endpoint.method === config.method?.toUpperCase() &&
      new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/]+')}$`).test(path),
  );
  const match = matching.find(([endpoint]) => endpoint.path === path) ?? matching[0];
  if (!match || !fakeServer.isReachable) throw new AxiosError('Network Error', 'ERR_NETWORK');

  const [endpoint, respond] = match;
  const request = {
    path,
    query,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
  fakeServer.requests.push({ ...request, endpoint });
  const date = new Date(Date.now() + fakeServer.clockAheadMs).toUTCString();
  const reply = { config, statusText: '', headers: { 'content-type': 'application/json', date } };
  try {
    return { ...reply, status: 200, data: await respond(request) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return {
      ...reply,
      status: error.status,
      data: { code: error.code, message: error.message, details: error.details },
    };
  }
};
