import axios from 'axios';

import {
  urlFor,
  type Answer,
  type Endpoint,
  type InputArgs,
  type RequestParts,
} from '@/core/api/endpoint';
import { refusalAnswer } from '@/core/api/fields';
import { Refusal } from '@/core/refusal';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 600_000;

/** No usable answer came. The request may or may not have been carried out. */
export class NoAnswer extends Error {
  constructor(readonly reason: 'offline' | 'timeout' | 'serverFault') {
    super(`No answer from the server: ${reason}`);
  }
}

type ClientOptions = {
  baseUrl: string;
  readToken: () => string | null;
  timeoutMs?: number;
  /** The token that was sent is no longer accepted. */
  onSignedOut?: () => void;
  onReachable?: (reachable: boolean) => void;
  /** The server's clock as it answered, to the second. */
  onServerTime?: (at: number) => void;
};

export type ApiCall = <E extends Endpoint>(
  endpoint: E,
  ...args: InputArgs<E>
) => Promise<Answer<E>>;

/** The returned function resolves with the answer, or throws: mostly a `Refusal` or a `NoAnswer`. */
export function createApiCall({
  baseUrl,
  readToken,
  timeoutMs = TIMEOUT_MS,
  onSignedOut,
  onReachable,
  onServerTime,
}: ClientOptions): ApiCall {
  return async (endpoint, ...[input]) => {
    const parts: RequestParts = input ?? {};
    const token = readToken();
    const isFile = endpoint.answer === 'file';
    const response = await axios
      .request({
        method: endpoint.method,
        url: baseUrl + urlFor(endpoint, parts),
        data: parts.form ?? (endpoint.body ? (parts.body ?? {}) : undefined),
        headers: {
          Authorization: token ? `Bearer ${token}` : undefined,
          'Content-Type': parts.form
            ? 'multipart/form-data'
            : endpoint.body
              ? 'application/json'
              : false,
        },
        responseType: isFile ? 'text' : undefined,
        timeout: parts.form ? UPLOAD_TIMEOUT_MS : timeoutMs,
        validateStatus: null,
      })
      .catch((error: unknown) => {
        onReachable?.(false);
        const timedOut = axios.isAxiosError(error) && error.code === 'ECONNABORTED';
        throw new NoAnswer(timedOut ? 'timeout' : 'offline');
      });

    // What the caller did next would be done as whoever has signed in since.
    if (token && token !== readToken()) throw new Error('The session ended before its answer came');

    const { status, data, headers } = response;
    const isJson = String(headers['content-type']).startsWith('application/json');
    // A Wi-Fi login page answers anything with its own HTML: that is not our server speaking.
    const isOurs = isJson || status >= 500 || (isFile && status < 300);
    onReachable?.(isOurs);
    if (!isOurs) throw new NoAnswer('offline');
    // A file may come from a cache, with the date of its first answer.
    if (!isFile && headers.date) onServerTime?.(Date.parse(String(headers.date)));
    if (status < 300) return data;

    const refusal = status < 500 && refusalAnswer.safeParse(isFile ? JSON.parse(data) : data).data;
    if (!refusal) throw new NoAnswer('serverFault');
    if (status === 401 && token) onSignedOut?.();
    throw new Refusal(status, refusal.code, refusal.message, refusal.details);
  };
}
