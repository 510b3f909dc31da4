import { errorResponseSchema } from '@evenstep/core';
import { isAxiosError, type AxiosInstance } from 'axios';
import type { z } from 'zod';
import { ApiError } from './ApiError.ts';

const DEFAULT_TIMEOUT_MS = 15_000;

interface ApiRequest<Result> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: unknown;
  /** Omit it for a response with no body. */
  responseSchema?: z.ZodType<Result>;
  timeoutMs?: number;
}

export interface ApiClient {
  /** Rejects with an `ApiError` when the request fails. */
  sendRequest<Result = undefined>(request: ApiRequest<Result>): Promise<Result>;
}

interface Authentication {
  token: string;
  onUnauthorized: () => void;
}

export function createApiClient(
  httpClient: AxiosInstance,
  authentication?: Authentication,
): ApiClient {
  const headers = authentication && { Authorization: `Bearer ${authentication.token}` };
  return {
    async sendRequest<Result>({
      method,
      path,
      body,
      responseSchema,
      timeoutMs = DEFAULT_TIMEOUT_MS,
    }: ApiRequest<Result>) {
      // axios labels a POST without a body as form data, which the server refuses.
      const data = method === 'POST' ? (body ?? {}) : body;
      try {
        const response = await httpClient.request({
          method,
          url: path,
          data,
          headers,
          timeout: timeoutMs,
        });
        return responseSchema?.parse(response.data) as Result;
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        if (error.response?.status === 401) authentication?.onUnauthorized();
        // React Native reports a network failure as a response with status 0.
        throw new ApiError(
          error.response?.status || null,
          errorResponseSchema.safeParse(error.response?.data).data,
        );
      }
    },
  };
}
