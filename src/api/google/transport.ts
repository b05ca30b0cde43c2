import axios, { type AxiosRequestConfig } from 'axios';
import { Cancelled, throwIfCancelled } from '@/utils/errors';
import { GoogleError } from './errors';
import { readFailure } from './readFailure';

const FITS_IN_A_HEADER = /^[\x21-\x7e]+$/;

export type Send = (request: AxiosRequestConfig & { signal?: AbortSignal }) => Promise<unknown>;

/** Sends one request with the key. It gives the body of an HTTP 200, and throws GoogleError or Cancelled. */
export function createTransport(baseUrl: string, key: string, now: () => number): Send {
  // A redirect would carry the key to another host.
  const http = axios.create({ baseURL: baseUrl, validateStatus: null, maxRedirects: 0 });

  return async (request) => {
    throwIfCancelled(request.signal);
    if (!FITS_IN_A_HEADER.test(key)) throw new GoogleError('keyMalformed');
    const { status, data } = await http
      .request<unknown>({ ...request, headers: { 'x-goog-api-key': key } })
      .catch((error: unknown) => {
        if (axios.isCancel(error)) throw new Cancelled();
        const late = axios.isAxiosError(error) && /timeout/i.test(error.message);
        throw new GoogleError(late ? 'timedOut' : 'unreachable');
      });
    throwIfCancelled(request.signal);
    if (status !== 200) throw readFailure(status, data, now());
    return data;
  };
}
