import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { z } from 'zod';
import {
  entitlementSchema,
  errorReplySchema,
  signInReplySchema,
  type SignInRequest,
  type UsageEvent,
} from '@contract/api';
import { BackendError, type BackendFailure } from './errors';

function failureOf(error: unknown): BackendFailure {
  if (!isAxiosError(error)) return 'internal';
  if (!error.response) return error.code === 'ECONNABORTED' ? 'slow' : 'unreachable';
  // A proxy's or a hotel Wi-Fi's error page is no verdict on the request, whatever its status.
  return errorReplySchema.safeParse(error.response.data).data?.error ?? 'internal';
}

/** Our own server. It learns who the user is, what they bought, and the kind and length of each action. */
export function createBackend({ baseUrl, timeoutMs = 15_000 }: { baseUrl: string; timeoutMs?: number }) {
  const http = axios.create({ baseURL: baseUrl, timeout: timeoutMs });

  async function send<T>(request: AxiosRequestConfig, reply: z.ZodType<T>, token?: string): Promise<T> {
    try {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      return reply.parse((await http.request({ ...request, headers })).data);
    } catch (error) {
      // The original is dropped, since it holds the token.
      throw new BackendError(failureOf(error));
    }
  }

  const empty = z.literal('');
  return {
    signIn: (data: SignInRequest) => send({ method: 'POST', url: '/auth/google', data }, signInReplySchema),
    as: (token: string) => ({
      entitlement: () => send({ url: '/entitlement' }, entitlementSchema, token),
      verifyReceipt: (receipt: string) =>
        send({ method: 'POST', url: '/entitlement/verify', data: { receipt } }, entitlementSchema, token),
      postUsage: (data: UsageEvent) =>
        send({ method: 'POST', url: '/usage', data }, entitlementSchema, token),
      signOut: () => send({ method: 'POST', url: '/auth/sign-out', data: {} }, empty, token),
      deleteAccount: () => send({ method: 'DELETE', url: '/account' }, empty, token),
    }),
  };
}

export type Backend = ReturnType<typeof createBackend>;
export type SignedInBackend = ReturnType<Backend['as']>;
